import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANA } from '../../test/examples.ts';
import { startSmtpServer } from '../../test/smtp.ts';
import { codeMail } from '../auth/codeMail.ts';
import { smtpMailer } from './mailer.ts';

const FROM = 'Stories <hello@example.com>';
const mail = { to: ANA, ...codeMail('ta', '012345', 10) };

test('a mail goes from the set sender to its one recipient', async (t) => {
  const { url, received } = await startSmtpServer(t);
  await smtpMailer(url, FROM).send(mail);
  assert.deepEqual(
    received.map(({ from, recipients }) => [from, recipients]),
    [[{ name: 'Stories', address: 'hello@example.com' }, [ANA]]],
  );
});

test('Tamil arrives as it was written', async (t) => {
  const { url, received } = await startSmtpServer(t);
  await smtpMailer(url, FROM).send(mail);
  assert.deepEqual([received[0]?.subject, received[0]?.text], [mail.subject, mail.text]);
});

test('sending fails when the mail server refuses the recipient', async (t) => {
  const { url } = await startSmtpServer(t, {
    onRcptTo(_address, _session, done) {
      done(new Error('No such user'));
    },
  });
  await assert.rejects(smtpMailer(url, FROM).send(mail), { code: 'EENVELOPE' });
});

test('sending fails when the password is wrong', async (t) => {
  const { url } = await startSmtpServer(t);
  await assert.rejects(smtpMailer(url.replace('p%40ss', 'x'), FROM).send(mail), { code: 'EAUTH' });
});
