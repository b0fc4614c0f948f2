import { z } from 'zod';
import { AGE_BANDS } from '../ageBands.ts';
import { LANGUAGES } from '../languages.ts';

export const languageSchema = z.enum(LANGUAGES);
export const ageBandSchema = z.enum(AGE_BANDS);

/** Ids are compared as text, and PostgreSQL hands them back in lower case. */
export const idSchema = z.uuid().toLowerCase();

/** An id that an editor chooses, such as "the-thirsty-crow". */
export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters, digits and hyphens.');

/** Always UTC with milliseconds, so that instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const errorCodeSchema = z.enum([
  'invalid-request',
  'too-large',
  'too-many-requests',
  'wrong-code',
  'code-expired',
  'mail-failed',
  'not-signed-in',
  'account-deleted',
  'not-found',
  'story-locked',
  'media-pass-invalid',
  'too-many-children',
  'premium-required',
  'purchase-invalid',
  'purchase-taken',
  'store-unavailable',
  'not-audio',
  'clip-missing',
  'recordings-full',
  'identity-invalid',
  'provider-unavailable',
  'server-error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every refusal. The app words the code; the message is for developers. */
export const errorReplySchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
