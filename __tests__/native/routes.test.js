import { screen } from '@testing-library/react-native';
import { SYNCED_COLLECTION_NAMES } from '../../functions/domain/collections.js';
import {
  getNavigation,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  renderSignedInApp,
} from './support/app.jsx';
import { FULL_BUSINESS, NEW_BUSINESS } from './support/business.js';

// Each case is [route name, expected text, params].
const TABS = [
  ['Home', 'Lee Example'],
  ['Contacts', 'Casey Sample'],
  ['Calendar', 'Clear drain'],
  ['More', 'Sign out'],
];

const MENU_ROUTES = [
  ['Availability', 'Monday'],
  ['Broadcasts', 'New heater in Arvada'],
  ['CallBack', 'Lee Example'],
  ['Chat', 'How can we help?'],
  ['ContactForm', 'New lead'],
  ['Duplicates', /C\. Sample/],
  ['GoogleReviewLink', /Google/],
  ['ImportExport', 'contacts.csv'],
  ['Invoices', /Casey Sample/],
  ['JobForm', 'New job'],
  ['LineItems', 'Call-out'],
  ['NeedsAttention', 'All clear'],
  ['NewBroadcast', 'New broadcast'],
  ['PageDetails', 'Plumbing'],
  ['PagePictures', 'Camera'],
  ['PagePreview', 'Repairs and installations.'],
  ['PhoneContacts', 'Pat Sample'],
  ['QualificationForm', 'New qualification'],
  ['Qualifications', 'Master Plumber'],
  ['QuoteEditor', 'New quote'],
  ['Quotes', /Casey Sample/],
  ['Reviews', 'Quick and tidy.'],
  ['Settings', 'Tax rate'],
  ['SharePage', 'example.com/sample-plumbing'],
  ['SupportContact', /^Send/],
  ['WebAddress', 'Web address'],
  ['WebPage', 'Get found'],
];

const RECORD_ROUTES = [
  ['BroadcastEditor', 'Unpublish', { jobId: 'completed', broadcastId: 'post' }],
  ['ContactDetail', 'Gate code 1234', { contactId: 'customer' }],
  ['ContactDetail', 'The kitchen tap drips.', { contactId: 'lead' }],
  ['ContactForm', 'Add another phone', { contactId: 'customer' }],
  ['ImportDetail', 'C. Sample', { importId: 'import' }],
  ['InvoiceDetail', /is overdue/, { invoiceId: 'sent' }],
  ['InvoiceEditor', 'Labor', { invoiceId: 'draft' }],
  ['JobDetail', 'Clear drain', { jobId: 'scheduled' }],
  ['JobDetail', 'Fix tap', { jobId: 'requested' }],
  ['JobDetail', 'Replace heater', { jobId: 'completed' }],
  ['JobForm', 'Schedule later', { jobId: 'scheduled' }],
  ['Merge', 'C. Sample', { contactIds: ['customer', 'duplicate'] }],
  ['QualificationForm', 'Delete qualification', { qualificationId: 'license' }],
  ['QuoteDetail', 'Mark accepted', { quoteId: 'sent' }],
  ['QuoteEditor', 'Labor', { quoteId: 'draft' }],
];

const SIGNED_OUT_ROUTES = [
  ['SignIn', 'Sign in'],
  ['PasswordReset', 'Send link', { email: '' }],
  ['SupportContact', /We set up new accounts/, { email: '' }],
];

const collectNames = cases => new Set(cases.map(([name]) => name));

describe('signed in', () => {
  test.each(TABS)('the %s tab shows %s', async (name, text) => {
    await renderSignedInApp();

    await openRoute('Tabs', { screen: name });

    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });

  test.each([...MENU_ROUTES, ...RECORD_ROUTES])(
    '%s shows %s',
    async (name, text, params = undefined) => {
      await renderSignedInApp();

      await openRoute(name, params);

      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    },
  );

  test('ImportPreview shows the picked file', async () => {
    await renderSignedInApp();
    await openRoute('ImportExport');

    await pressControl('Choose a file');

    expect(screen.getByText('Ira Sample')).toBeOnTheScreen();
  });

  test.each([...collectNames(MENU_ROUTES)])(
    '%s opens in a new account',
    async name => {
      await renderSignedInApp(NEW_BUSINESS);

      await openRoute(name);

      expect(getRouteName()).toBe(name);
    },
  );

  test('every route has a test', async () => {
    await renderSignedInApp();

    expect(new Set(getNavigation().getState().routeNames)).toEqual(
      collectNames([
        ['Tabs'],
        ['ImportPreview'],
        ...MENU_ROUTES,
        ...RECORD_ROUTES,
      ]),
    );
  });

  test('every tab has a test', async () => {
    await renderSignedInApp();
    await openRoute('Tabs', { screen: 'More' });

    const [tabsRoute] = getNavigation().getState().routes;

    expect(new Set(tabsRoute.state.routeNames)).toEqual(collectNames(TABS));
  });

  test('the stored business covers every synced collection', () => {
    expect(new Set(Object.keys(FULL_BUSINESS))).toEqual(
      new Set(SYNCED_COLLECTION_NAMES),
    );
  });
});

describe('signed out', () => {
  test.each(SIGNED_OUT_ROUTES)(
    '%s shows %s',
    async (name, text, params = undefined) => {
      await renderApp();

      await openRoute(name, params);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('every route has a test', async () => {
    await renderApp();

    expect(new Set(getNavigation().getState().routeNames)).toEqual(
      collectNames(SIGNED_OUT_ROUTES),
    );
  });
});
