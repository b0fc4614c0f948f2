import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface SmtpInbox {
  /** Holds the user and password that the server asks for. */
  url: string;
  received: (Email & { recipients: string[] })[];
}

/** A real SMTP server on loopback, for the length of one test. */
export async function startSmtpServer(
  t: TestContext,
  options?: SMTPServerOptions,
): Promise<SmtpInbox> {
  const received: SmtpInbox['received'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then((mail) => received.push({ ...mail, recipients }))
        .then(() => {
          done();
        }, done);
    },
    ...options,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(
    () =>
      new Promise<void>((resolve) => {
        smtp.close(resolve);
      }),
  );
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://stories:p%40ss@127.0.0.1:${port}`, received };
}
