import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createMailbox } from '../../dev/mailbox.js';
import { listenOnLoopback } from './listenOnLoopback.js';

export async function startSmtpCatcher() {
  const mailbox = createMailbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        mailbox.addMessage({ to: session.envelope.rcptTo[0].address, subject, text, html });
        callback();
      }, callback);
    },
  });
  // Stopping the API server resets its pooled connections, which is reported as an error event.
  smtpServer.on('error', () => {});
  const port = await listenOnLoopback(smtpServer.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    readMail: mailbox.readMail,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
