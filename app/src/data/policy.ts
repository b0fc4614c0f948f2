/** The date of the privacy policy and terms in `i18n/words/legal.ts`. Change it with them. */
export const POLICY_VERSION = '2027-01-08';
