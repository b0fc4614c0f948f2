import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.ts';

// The HTML standard's pattern for an e-mail field, with a dot required in the domain. It admits no
// comma, angle bracket or line break, so one address can never become two in a mail header.
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

// Hindi, Tamil and Kannada keyboards can type their own digits.
const DIGIT_ROWS = ['0123456789', '०१२३४५६७८९', '௦௧௨௩௪௫௬௭௮௯', '೦೧೨೩೪೫೬೭೮೯'].join('');

export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function isEmail(tidied: string): boolean {
  return tidied.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(tidied);
}

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function tidyCode(typed: string): string {
  return Array.from(typed, (character) => DIGIT_ROWS.indexOf(character))
    .filter((place) => place >= 0)
    .map((place) => place % 10)
    .join('');
}

export function isCode(tidied: string): boolean {
  return tidied.length === SIGN_IN_CODE_LENGTH;
}
