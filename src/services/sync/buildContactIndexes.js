import { HISTORY_COLLECTIONS } from '../../../functions/domain/contacts/history';
import { yieldToEventLoop } from '../../../functions/domain/slices';
import { readLocalPage } from './paging';
import { getSearchIndex } from './search/SearchIndex';

/** Builds, one per task, the indexes that the contact list, a contact's page and search build on first use. */
export const buildContactIndexes = async records => {
  readLocalPage(
    { records },
    { collection: 'contacts', filter: () => true },
    null,
  );
  for (const collection of HISTORY_COLLECTIONS) {
    await yieldToEventLoop();
    records.listRecordsBy(collection, 'contactId', null);
  }
  await yieldToEventLoop();
  getSearchIndex(records);
};
