import { hash } from 'node:crypto';
import { AccountReader } from '../../db/AccountReader.js';
import { runAccountTransaction } from '../../db/accountTransaction.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { UserError } from '../../domain/errors.js';
import { isValidId } from '../../domain/fields.js';
import { getQualificationDetails } from '../../domain/qualifications.js';
import { readOriginal } from '../media/imageStorage.js';
import { queueOwnerEmail } from '../messages/queueMessage.js';

const MAX_LISTED_COUNT = 200;
const VERSION_LENGTH = 32;

/** A media key is written once, so the key in the details also identifies the document's bytes. */
const computeVersion = qualification =>
  hash('sha256', JSON.stringify(getQualificationDetails(qualification))).slice(
    0,
    VERSION_LENGTH,
  );

const getQualification = async ({ firestore }, id) => {
  const qualification =
    isValidId(id) &&
    (await firestore.collection('qualifications').doc(id).get()).data();
  if (!qualification || qualification.deleted) {
    throw new UserError(`No qualification has the id ${id}`, 'not-found');
  }
  return { ...qualification, id };
};

const describeQualification = async ({ firestore }, qualification) => {
  const { id, accountId, type, title, expiresOn, status } = qualification;
  const { businessName, email } = await new AccountReader(
    firestore,
    accountId,
  ).getRecord('accounts', accountId);
  return { id, businessName, email, type, title, expiresOn, status };
};

const buildDecisionEmail = ({ title }, { status, reason }) =>
  status === 'verified'
    ? {
        subject: `Verified: ${title}`,
        paragraphs: [
          `We have verified “${title}”. It shows on your published web page while it is valid. The document itself is never shown.`,
        ],
      }
    : {
        subject: `We couldn’t verify ${title}`,
        paragraphs: [
          `We couldn’t verify “${title}”.`,
          reason,
          'To send it again, edit it in the app under More, Web page, Qualifications.',
        ],
      };

/** Returns the qualifications of all accounts that have `status`, longest waiting first. */
export const listQualifications = async (context, status) => {
  const { docs } = await context.firestore
    .collection('qualifications')
    .where('status', '==', status)
    .orderBy('updatedAt')
    .limit(MAX_LISTED_COUNT)
    .get();
  return Promise.all(
    docs.map(snapshot =>
      describeQualification(context, { ...snapshot.data(), id: snapshot.id }),
    ),
  );
};

/** Returns a qualification with its `documentBytes` and the `version` that a decision must quote. */
export const viewQualification = async (context, id) => {
  const qualification = await getQualification(context, id);
  const documentBytes = await readOriginal(context, qualification.documentKey);
  if (!documentBytes) {
    throw new UserError('The phone has not uploaded the document yet');
  }
  return {
    ...(await describeQualification(context, qualification)),
    version: computeVersion(qualification),
    documentBytes,
  };
};

/**
 * Records `decision`, `{version, status, reason}`, and emails the Pro. `status` is verified or
 * rejected. Throws when the Pro has edited the qualification since `version` was viewed.
 */
export const decideQualification = async (context, id, decision) => {
  const { accountId } = await getQualification(context, id);
  const applyDecision = async transaction => {
    const qualification = await transaction.getRecord('qualifications', id);
    if (computeVersion(qualification) !== decision.version) {
      throw new UserError(
        `${decision.version} is not the current version. View the qualification again.`,
      );
    }
    if (qualification.status === decision.status) {
      return;
    }
    // `updateRecord` would stamp `editedAt`, and the decision would then override
    // an earlier edit that is still queued on the Pro's phone.
    transaction.createRecord('qualifications', id, {
      ...qualification,
      status: decision.status,
      updatedAt: transaction.now,
    });
    queueOwnerEmail(transaction, {
      id: `${SERVER_ID_PREFIX}qualification_${id}_${qualification.seq}`,
      replyTo: transaction.settings.supportEmail,
      content: buildDecisionEmail(qualification, decision),
    });
  };
  await runAccountTransaction(context, accountId, applyDecision, {
    allowInactive: true,
  });
};
