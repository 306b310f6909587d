import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, ScrollView } from 'react-native';
import {
  flushUpdates,
  listModals,
  openRoute,
  pressControl,
  renderSignedInApp,
} from './support/app.jsx';

beforeEach(() => renderSignedInApp());

test('a cancelled call shows no error and asks for no outcome', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await openRoute('ContactDetail', { contactId: 'lead' });

  await pressControl('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13035550103');
  expect(screen.queryByText(/can't make calls/)).toBeNull();
  expect(listModals()).toHaveLength(0);
});

test('a sheet closes only after its date picker is dismissed', async () => {
  await openRoute('ContactDetail', { contactId: 'customer' });
  await pressControl(/^Follow-up:/);
  await pressControl('Pick a date', 'radio');
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2027, 2, 19),
  );

  await pressControl('Done');
  expect(listModals()).toHaveLength(2);
  fireEvent(listModals()[1], 'dismiss');
  await flushUpdates();

  expect(listModals()).toHaveLength(0);
  expect(screen.getByLabelText('Follow-up: Fri, Mar 19')).toBeOnTheScreen();
});

describe('when the keyboard shortens a form', () => {
  const openKeyboard = async ({ inputTop, inputHeight, viewportHeight }) => {
    await openRoute('PageDetails');
    const input = screen.getByLabelText('About');
    const measureLayout = (_ancestor, onSuccess) =>
      onSuccess(0, inputTop, 300, inputHeight);
    fireEvent(input, 'focus', {
      target: { measureLayout },
      stopPropagation() {},
    });
    fireEvent(input, 'layout', {
      nativeEvent: { layout: { height: viewportHeight } },
    });
  };

  test('a covered field scrolls into view', async () => {
    await openKeyboard({
      inputTop: 500,
      inputHeight: 100,
      viewportHeight: 300,
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 316 });
  });

  test('a visible field stays where it is', async () => {
    await openKeyboard({ inputTop: 50, inputHeight: 100, viewportHeight: 300 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test('text scales to at most 200%', () => {
  expect(screen.getByText('Add lead')).toHaveProp('maxFontSizeMultiplier', 2);
});

describe('VoiceOver', () => {
  const listAnnouncements = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
      ([text]) => text,
    );

  test('announces a failed save', async () => {
    await pressControl('Add lead');

    await pressControl('Save');

    expect(listAnnouncements()).toEqual(['Check what is marked in red']);
  });

  test('announces a toast', async () => {
    await openRoute('ContactDetail', { contactId: 'lead' });

    await pressControl('Mark done');

    expect(listAnnouncements()).toEqual(['Taken off Call back']);
  });
});
