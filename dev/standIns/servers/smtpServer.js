import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../addresses.js';

/** Accepts mail on loopback and passes it to `onMessage`. Refuses recipients in the `.invalid` domain. */
export const startSmtpServer = async ({ port, onMessage }) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, callback) {
      callback(
        address.endsWith('.invalid') ? new Error('No such mailbox') : null,
      );
    },
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      await onMessage({
        channel: 'email',
        to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
        from: mail.from.text,
        replyTo: mail.replyTo?.text ?? '',
        subject: mail.subject,
        text: mail.text,
        html: mail.html,
      });
      callback();
    },
  });
  server.listen(port, HOST);
  server.on('error', error => console.warn(`SMTP stand-in: ${error.message}`));
  await once(server.server, 'listening');
  return {
    url: `smtp://${HOST}:${server.server.address().port}`,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
};
