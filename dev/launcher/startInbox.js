import { MailDev } from 'maildev';

import { createMailbox } from '../mailbox.js';
import { settings } from '../settings.js';

/** Starts the SMTP catcher and its web inbox in this process. Resolves to its mailbox. */
export async function startInbox() {
  const { smtp } = await new MailDev({
    ip: '127.0.0.1',
    smtp: Number(settings.SMTP_PORT),
    webIp: '127.0.0.1',
    web: Number(settings.INBOX_PORT),
    hideExtensions: ['STARTTLS'],
    silent: true,
  }).start();

  const mailbox = createMailbox();
  smtp.on('new', ({ to, subject, text = '', html }) =>
    mailbox.addMessage({ to: to[0].address, subject, text, html }),
  );
  return mailbox;
}
