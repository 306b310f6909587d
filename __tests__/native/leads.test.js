import { screen, userEvent } from '@testing-library/react-native';
import {
  getRouteName,
  pressControl,
  renderSignedInApp,
} from './support/app.jsx';

test('a lead captured offline opens as pending', async () => {
  await renderSignedInApp();
  await pressControl('Add lead');

  await userEvent.type(screen.getByLabelText('Name'), 'Robin Sample');
  await userEvent.type(screen.getByLabelText('Phone'), '3035550142');
  await pressControl('Save');

  expect(getRouteName()).toBe('ContactDetail');
  expect(screen.getByText('Robin Sample')).toBeOnTheScreen();
  expect(screen.getByText('(303) 555-0142')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
