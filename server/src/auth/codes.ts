import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type CodeRequest, type SignInRequest } from '@story/core';
import { DAY_MS, earlier, HOUR_MS, later, MINUTE_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { Refusal } from '../http/refusal.ts';
import { signatureOf, signaturesMatch, type Keys } from '../keys.ts';
import type { Services } from '../services.ts';
import { codeMail, pinResetMail } from './codeMail.ts';
import {
  deleteSignInCodesRequestedBefore,
  lockOrCreateSignInCode,
  lockSignInCode,
  updateSignInCode,
} from './queries.ts';

const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_TRIES_PER_CODE = 5;
const MAX_SENDS_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 20;

// By then no limit needs the address: the last guess at its last code is over a day old.
const FORGET_ADDRESS_AFTER_MS = DAY_MS + CODE_LIFETIME_MS;

/** Never looks at the accounts, so nothing in the reply tells whether the address has one. */
export async function sendCode(
  { db, clock, mailer, keys }: Services,
  { email, language, resetsPin }: CodeRequest,
): Promise<void> {
  const now = clock.now();
  await forgetOldAddresses(db, now);

  // Counted first and taken back on failure, so that no lock waits for the mail server.
  await countSend(db, email, now);
  const code = randomCode();
  const writeMail = resetsPin ? pinResetMail : codeMail;
  try {
    await mailer.send({ to: email, ...writeMail(language, code, CODE_LIFETIME_MINUTES) });
  } catch (cause) {
    await takeBackSend(db, email, now);
    throw new Refusal('mail-failed', 'The code could not be mailed.', { cause });
  }

  await updateSignInCode(db, email, {
    codeHash: hashCode(keys, email, code),
    expiresAt: later(now, CODE_LIFETIME_MS),
    wrongTries: 0,
  });
}

/** Uses up a right code, and refuses any other. */
export async function redeemCode(
  { db, clock, keys }: Services,
  { email, code }: SignInRequest,
): Promise<void> {
  const now = clock.now();
  const isRight = await db.transaction().execute(async (transaction) => {
    const sent = await lockSignInCode(transaction, email);
    const failureTimes = timesAfter(earlier(now, DAY_MS), sent?.failureTimes ?? []);
    if (failureTimes.length >= MAX_FAILURES_PER_DAY) {
      const limit = `An address gets ${MAX_FAILURES_PER_DAY} wrong tries a day.`;
      throw new Refusal('too-many-requests', limit);
    }
    if (!sent?.codeHash || sent.expiresAt <= now || sent.wrongTries >= MAX_TRIES_PER_CODE) {
      throw new Refusal('code-expired', 'Ask for a new code.');
    }

    if (signaturesMatch(sent.codeHash, hashCode(keys, email, code))) {
      await updateSignInCode(transaction, email, { codeHash: null });
      return true;
    }
    await updateSignInCode(transaction, email, {
      wrongTries: sent.wrongTries + 1,
      failureTimes: [...failureTimes, now],
    });
    return false;
  });
  // Thrown after the commit, or the wrong try would be rolled back and never counted.
  if (!isRight) throw new Refusal('wrong-code', 'That is not the code that was mailed.');
}

export function forgetOldAddresses(db: Database, now: Date): Promise<void> {
  return deleteSignInCodesRequestedBefore(db, earlier(now, FORGET_ADDRESS_AFTER_MS));
}

function countSend(db: Database, email: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const sent = await lockOrCreateSignInCode(transaction, email, now);
    const sendTimes = timesAfter(earlier(now, HOUR_MS), sent.sendTimes);
    if (sendTimes.length >= MAX_SENDS_PER_HOUR) {
      const limit = `An address gets ${MAX_SENDS_PER_HOUR} codes an hour.`;
      throw new Refusal('too-many-requests', limit);
    }
    await updateSignInCode(transaction, email, { sendTimes: [...sendTimes, now] });
  });
}

function takeBackSend(db: Database, email: string, sentAt: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const sendTimes = (await lockSignInCode(transaction, email))?.sendTimes ?? [];
    // Only one, though another send may share its millisecond.
    const failed = sendTimes.findIndex((time) => time.getTime() === sentAt.getTime());
    await updateSignInCode(transaction, email, {
      sendTimes: sendTimes.filter((_time, index) => index !== failed),
    });
  });
}

function timesAfter(start: Date, times: Date[]): Date[] {
  return times.filter((time) => time > start);
}

function randomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because a plain hash of six digits is undone by trying them all. */
function hashCode(keys: Keys, email: string, code: string): string {
  return signatureOf(`${email} ${code}`, keys.signInCodes);
}
