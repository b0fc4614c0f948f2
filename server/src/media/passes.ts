import { HOUR_MS, SECOND_MS } from '../clock.ts';
import { signatureOf, signaturesMatch, type Keys } from '../keys.ts';

interface Pass {
  folder: string;
  /** In seconds since 1970. */
  expires: number;
  signature: string;
}

/**
 * Lasts to the end of the next whole hour. All who ask within one hour thus get the same address,
 * which a CDN needs in order to share a file between them.
 */
export function createPass(keys: Keys, folder: string, now: Date): Pass {
  const thisHour = Math.floor(now.getTime() / HOUR_MS);
  const expires = ((thisHour + 2) * HOUR_MS) / SECOND_MS;
  return { folder, expires, signature: signPass(keys, folder, expires) };
}

export function isValidPass(keys: Keys, pass: Pass, now: Date): boolean {
  const isOurs = signaturesMatch(pass.signature, signPass(keys, pass.folder, pass.expires));
  return isOurs && secondsLeft(pass, now) > 0;
}

export function secondsLeft({ expires }: Pass, now: Date): number {
  return expires - Math.floor(now.getTime() / SECOND_MS);
}

function signPass(keys: Keys, folder: string, expires: number): string {
  return signatureOf(`${expires}/${folder}`, keys.mediaPasses);
}
