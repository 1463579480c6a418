import { waitUntil } from './waitUntil.js';

/** Collects the mail that an SMTP catcher receives. */
export function createMailbox() {
  const unreadMessages = [];

  function takeMessage(address, subjectPattern) {
    const index = unreadMessages.findIndex(
      ({ to, subject }) => to === address.toLowerCase() && subjectPattern.test(subject),
    );
    return index === -1 ? null : unreadMessages.splice(index, 1)[0];
  }

  return {
    addMessage({ to, subject, text, html }) {
      const [link, token] = text.match(/http\S+#token=([\w-]+)/) ?? [];
      const code = text.match(/Code: (\w+)/)?.[1];
      unreadMessages.push({ to: to.toLowerCase(), subject, text, html, code, link, token });
    },

    /**
     * Waits for the oldest unread message to `address` whose subject matches, and marks it read.
     * Resolves to `{ to, subject, text, html, code, link, token }`.
     */
    readMail(address, subjectPattern = /./) {
      return waitUntil(() => takeMessage(address, subjectPattern), {
        description: `mail to ${address} with subject ${subjectPattern}`,
      });
    },
  };
}
