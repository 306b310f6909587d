import nodemailer from 'nodemailer';
import { PermanentDeliveryError } from './errors.js';

const TIMEOUT_MS = 15000;
// A server that is slow to confirm a message has usually accepted it, so a retry would double it.
const REPLY_TIMEOUT_MS = 90000;

const isRecipientRefusal = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

export const createEmailGateway = ({
  url,
  fromAddress,
  timeoutMs = TIMEOUT_MS,
}) => {
  // nodemailer reads transport options from the query string of a connection URL.
  const connectionUrl = new URL(url);
  connectionUrl.searchParams.set('connectionTimeout', timeoutMs);
  connectionUrl.searchParams.set('greetingTimeout', timeoutMs);
  connectionUrl.searchParams.set('socketTimeout', REPLY_TIMEOUT_MS);
  const transport = nodemailer.createTransport(connectionUrl.href);

  return {
    async sendEmail({ id, to, replyTo, senderName, subject, text, html }) {
      try {
        await transport.sendMail({
          messageId: `<${id}@${fromAddress.split('@')[1]}>`,
          from: { name: senderName, address: fromAddress },
          to: { name: '', address: to },
          replyTo: replyTo ? { name: '', address: replyTo } : undefined,
          subject,
          text,
          html,
        });
      } catch (error) {
        throw isRecipientRefusal(error)
          ? new PermanentDeliveryError(error.message, { cause: error })
          : error;
      }
    },
  };
};
