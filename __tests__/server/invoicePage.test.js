import {
  connectPayments,
  createSentInvoice,
  fetchText,
  getPageUrl,
} from '../support/billing.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;
let invoice;

const fetchInvoicePage = () =>
  fetchText(getPageUrl(account, 'invoice', invoice));

beforeEach(async () => {
  account = await server.createAccount();
  invoice = await createSentInvoice(account);
});

test("the page shows the job's address", async () => {
  await account.updateRecord('jobs', invoice.jobId, {
    address: '5 Demo Way',
    town: 'Arvada',
  });
  expect(await fetchInvoicePage()).toContain('5 Demo Way, Arvada');
});

test('the page says how to pay only while online pay is off', async () => {
  expect(await fetchInvoicePage()).toContain('by cash or check');
  await connectPayments(account);
  expect(await fetchInvoicePage()).not.toContain('by cash or check');
});
