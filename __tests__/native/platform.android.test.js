import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import {
  flushUpdates,
  getRouteName,
  listModals,
  openRoute,
  pressControl,
  renderSignedInApp,
} from './support/app.jsx';

/** Android sends the back button to the topmost modal, or else to BackHandler. */
const pressBack = async () => {
  const modal = listModals().at(-1);
  await act(async () =>
    modal
      ? modal.props.onRequestClose()
      : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await flushUpdates();
};

beforeEach(() => renderSignedInApp());

describe('the back button', () => {
  test('leaves a pushed screen', async () => {
    await openRoute('Settings');

    await pressBack();

    expect(getRouteName()).toBe('Tabs');
  });

  test('keeps what was typed as a draft', async () => {
    await pressControl('Add lead');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Robin');

    await pressBack();
    await pressControl('Add lead');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Robin');
  });

  test('closes a sheet and stays on its screen', async () => {
    await openRoute('Settings');
    await pressControl('Tax rate');

    await pressBack();

    expect(listModals()).toHaveLength(0);
    expect(getRouteName()).toBe('Settings');
  });

  test('returns to the first step of the contact picker', async () => {
    await openRoute('JobForm');
    await pressControl(/^Customer:/);
    await pressControl('New contact');

    await pressBack();

    expect(screen.getByText('Choose a contact')).toBeOnTheScreen();
  });

  test('closes a dialog', async () => {
    await openRoute('QuoteDetail', { quoteId: 'sent' });
    await pressControl('Mark accepted');

    await pressBack();

    expect(listModals()).toHaveLength(0);
  });

  test('leaves a busy dialog open', async () => {
    await openRoute('QuoteDetail', { quoteId: 'sent' });
    await pressControl('Mark accepted');

    fireEvent.press(screen.getByText('Yes, accepted'));
    await pressBack();

    expect(listModals()).toHaveLength(1);
  });
});

test("a sheet's first field takes focus only after the sheet has opened", async () => {
  await openRoute('ContactDetail', { contactId: 'customer' });

  fireEvent.press(screen.getByRole('button', { name: 'Add note' }));
  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await flushUpdates();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('tab labels keep their size at a large font scale', () => {
  expect(screen.getByText('Calendar')).toHaveProp('allowFontScaling', false);
});
