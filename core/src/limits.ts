export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_RECORDS_PER_SYNC = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 20;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CHILDREN = 8;
export const SIGN_IN_CODE_LENGTH = 6;
