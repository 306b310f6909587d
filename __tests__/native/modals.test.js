import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  listModals,
  openRoute,
  pressControl,
  renderSignedInApp,
} from './support/app.jsx';

const CUSTOMER = ['ContactDetail', { contactId: 'customer' }];
const OPEN_JOB = ['JobDetail', { jobId: 'scheduled' }];
const COMPLETED_JOB = ['JobDetail', { jobId: 'completed' }];
const DRAFT_QUOTE = ['QuoteEditor', { quoteId: 'draft' }];

// Each case is [control name, expected text, route].
const MODALS = [
  ['Filter and sort', 'Latest activity', ['Tabs', { screen: 'Contacts' }]],
  ['Sign out', 'Sign out?', ['Tabs', { screen: 'More' }]],
  [/^Dismiss the text/, 'Dismiss this text?', ['Tabs', { screen: 'Home' }]],
  ['Add note', 'New note', CUSTOMER],
  ['Call', 'Your call to Casey Sample', CUSTOMER],
  ['Compare', 'Two versions of a note', CUSTOMER],
  ['Delete', "This contact can't be deleted", CUSTOMER],
  ['Merge with…', 'C. Sample', CUSTOMER],
  [/^Stage:/, 'Lost', CUSTOMER],
  [/^Follow-up:/, 'Tomorrow', CUSTOMER],
  ['Mark complete', 'Mark complete?', OPEN_JOB],
  ['Cancel job', 'Cancel this job?', OPEN_JOB],
  [/^After photo 1/, 'Delete photo', COMPLETED_JOB],
  [/^Customer:/, 'Casey Sample', ['JobForm']],
  ['From library', 'Call-out', DRAFT_QUOTE],
  ['Custom line', 'Taxable', DRAFT_QUOTE],
  ['Resend', 'Send this quote?', ['QuoteDetail', { quoteId: 'sent' }]],
  ['Record cash or check', 'Cash', ['InvoiceDetail', { invoiceId: 'sent' }]],
  ['Call-out', 'Edit line item', ['LineItems']],
  ['Tax rate', /start with this rate/, ['Settings']],
  ['Time zone', /due dates follow it/, ['Settings']],
  [/^Trades:/, 'Your trades', ['PageDetails']],
  [
    'Undo import',
    'Undo this import?',
    ['ImportDetail', { importId: 'import' }],
  ],
];

beforeEach(() => renderSignedInApp());

test.each(MODALS)('%s opens a modal with %s', async (name, text, route) => {
  await openRoute(...route);

  await pressControl(name);

  expect(listModals()).toHaveLength(1);
  expect(within(listModals()[0]).getByText(text)).toBeOnTheScreen();
});

test('a dialog takes the first tap while the keyboard is open', async () => {
  await openRoute(...DRAFT_QUOTE);

  await pressControl('Delete draft');

  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});

describe('deleting a photo', () => {
  beforeEach(async () => {
    await openRoute(...COMPLETED_JOB);
    await pressControl(/^After photo 1/);
    await pressControl('Delete photo');
  });

  test('asks without a second modal', () => {
    expect(screen.getByText(/^Delete this photo\?/)).toBeOnTheScreen();
    expect(listModals()).toHaveLength(1);
  });

  test('closes the sheet once confirmed', async () => {
    await pressControl('Delete');

    expect(listModals()).toHaveLength(0);
  });
});
