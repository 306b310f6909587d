import * as yup from 'yup';
import { UserError } from '../../domain/errors.js';
import { SLUG_TAKEN_MESSAGE, slugSchema } from '../../domain/slugs.js';
import { setPagePublished } from './setPagePublished.js';

const publishPage = {
  schema: yup.object(),
  run: transaction => setPagePublished(transaction, true),
};

const unpublishPage = {
  schema: yup.object(),
  run: transaction => setPagePublished(transaction, false),
};

// Slugs are never released, so one account must not be able to collect them without limit.
const MAX_SLUGS_PER_ACCOUNT = 20;

const claimSlug = async (transaction, slug) => {
  const snapshot = await transaction.readSnapshot(
    transaction.firestore.collection('slugs').doc(slug),
  );
  if (snapshot.get('accountId') === transaction.accountId) {
    return;
  }
  if (snapshot.exists) {
    throw new UserError(SLUG_TAKEN_MESSAGE, 'already-exists');
  }
  const ownedSlugs = await transaction.queryRecords('slugs', query =>
    query.limit(MAX_SLUGS_PER_ACCOUNT),
  );
  if (ownedSlugs.length === MAX_SLUGS_PER_ACCOUNT) {
    throw new UserError(
      `You have had ${MAX_SLUGS_PER_ACCOUNT} web addresses, which is the most allowed. You can go back to any of them.`,
      'resource-exhausted',
    );
  }
  transaction.createRecord('slugs', slug, {});
};

/** The previous slug keeps its `slugs` record, so it redirects and no other account gets it. */
const changeSlug = {
  schema: slugSchema,
  async run(transaction, { slug }) {
    const page = await transaction.getRecord(
      'businessPages',
      transaction.accountId,
    );
    if (page.slug !== slug) {
      await claimSlug(transaction, slug);
      transaction.updateRecord('businessPages', page.id, { slug });
    }
  },
};

export default { commands: { changeSlug, publishPage, unpublishPage } };
