import { runAccountTransaction } from '../../db/accountTransaction.js';
import { SERVER_ID_PREFIX } from '../../domain/collections.js';
import { UserError } from '../../domain/errors.js';
import {
  chatMessageSchema,
  signedOutContactFormSchema,
} from '../../domain/support.js';
import { buildOutboxEntry } from '../messages/queueMessage.js';
import { consumeRateLimit } from '../rateLimits/rateLimits.js';

const ACCOUNT_LIMIT_PER_HOUR = 200;
const ADDRESS_LIMIT_PER_HOUR = 20;

const assertWithinRateLimit = async (context, key, limitPerHour) => {
  if (!(await consumeRateLimit(context, `support:${key}`, limitPerHour))) {
    throw new UserError(
      'Too many messages. Try again in an hour.',
      'resource-exhausted',
    );
  }
};

const buildSupportEmail = (
  { supportEmail },
  { email, subject, body, sentAt },
  senderDescription,
) =>
  buildOutboxEntry({
    to: supportEmail,
    replyTo: email,
    dueAt: sentAt,
    content: {
      subject: subject || 'Chat message',
      paragraphs: [`From ${email} (${senderDescription})`, body],
    },
  });

const sendSupportMessage = {
  schema: chatMessageSchema,
  async runInSteps(context, input, { accountId, requestKey }) {
    await assertWithinRateLimit(context, accountId, ACCOUNT_LIMIT_PER_HOUR);
    const id = `${SERVER_ID_PREFIX}${requestKey}`;
    await runAccountTransaction(context, accountId, async transaction => {
      if (await transaction.findRecord('supportMessages', id)) {
        return;
      }
      const { account, now } = transaction;
      const request = { ...input, email: account.email, sentAt: now };
      transaction.createRecord('supportMessages', id, {
        ...input,
        sentAt: now,
      });
      transaction.createRecord('supportRequests', id, request);
      transaction.createRecord(
        'outbox',
        id,
        buildSupportEmail(context.settings, request, account.businessName),
      );
    });
  },
};

const sendSignedOutSupportMessage = {
  schema: signedOutContactFormSchema,
  async runSignedOut(context, input, { clientAddress, requestKey }) {
    await assertWithinRateLimit(context, clientAddress, ADDRESS_LIMIT_PER_HOUR);
    const { firestore, settings } = context;
    const id = `${SERVER_ID_PREFIX}${requestKey}`;
    const reference = firestore.collection('supportRequests').doc(id);
    const request = { ...input, accountId: null, sentAt: context.getNow() };
    await firestore.runTransaction(async transaction => {
      if (!(await transaction.get(reference)).exists) {
        transaction.create(reference, request);
        transaction.create(
          firestore.collection('outbox').doc(id),
          buildSupportEmail(
            settings,
            request,
            'signed out; address not verified',
          ),
        );
      }
    });
  },
};

export default {
  commands: { sendSupportMessage, sendSignedOutSupportMessage },
};
