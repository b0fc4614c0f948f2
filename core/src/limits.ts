export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_RECORDS_PER_SYNC = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 20;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CHILDREN = 8;
export const SIGN_IN_CODE_LENGTH = 6;

/** A store's proof of purchase, or a sign-in provider's identity token. */
export const MAX_TOKEN_LENGTH = 32 * 1024;

export const MAX_CLIP_MS = 3 * 60 * 1000;
export const MAX_CLIP_BYTES = 5 * 1024 ** 2;
export const MAX_RECORDED_BYTES = 2 * 1024 ** 3;
export const MAX_RECORDINGS = 500;

export const DAILY_LIMIT_STEP_MINUTES = 15;
export const MAX_DAILY_LIMIT_MINUTES = 180;
