import type { Mail, Mailer } from '@story/server/mail/mailer.ts';

export interface Mailbox extends Mailer {
  /** Oldest first. */
  mails: Mail[];
  /** While true, sending fails. */
  isDown: boolean;
  lastCodeFor(email: string): string;
}

export function createMailbox(): Mailbox {
  const mailbox: Mailbox = {
    mails: [],
    isDown: false,
    send(mail) {
      // Like a real mail server's, this refusal quotes the address.
      if (mailbox.isDown) return Promise.reject(new Error(`451 Cannot deliver to <${mail.to}>`));
      mailbox.mails.push(mail);
      return Promise.resolve();
    },
    lastCodeFor(email) {
      const code = mailbox.mails.findLast(({ to }) => to === email)?.text.match(/^\d+$/m)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
  };
  return mailbox;
}
