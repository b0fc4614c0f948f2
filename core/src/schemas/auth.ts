import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_TOKEN_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits.ts';
import { isCode, isEmail, tidyCode, tidyEmail } from '../signIn.ts';
import { idSchema, languageSchema } from './common.ts';
import { childSchema } from './family.ts';

const MAX_REFRESH_TOKEN_LENGTH = 200;

const emailSchema = z
  .string()
  .overwrite(tidyEmail)
  .refine(isEmail, `Give one e-mail address of at most ${MAX_EMAIL_LENGTH} characters.`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema,
  /** A child may be holding the phone, so the mail keeps the code out of its notification. */
  resetsPin: z.boolean().optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z.string().overwrite(tidyCode).refine(isCode, `A code has ${SIGN_IN_CODE_LENGTH} digits.`),
  /** From a provider sign-in that answered 'needs-code'. It links that provider to the account. */
  linkTicket: z.string().max(MAX_TOKEN_LENGTH).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signOutRequestSchema = z.object({
  refreshToken: z.string().max(MAX_REFRESH_TOKEN_LENGTH),
});

export const refreshRequestSchema = signOutRequestSchema.extend({
  /** With it, a refusal says whether the account was deleted. */
  accountId: idSchema.optional(),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const accountSchema = z.object({ id: z.uuid(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const signInReplySchema = z.object({
  account: accountSchema,
  tokens: tokensSchema,
  children: z.array(childSchema),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

/** Hand it to the provider unchanged. It works once, for ten minutes. */
export const nonceReplySchema = z.object({ nonce: z.string() });
export type NonceReply = z.infer<typeof nonceReplySchema>;

export const providerSignInRequestSchema = z.object({
  provider: providerSchema,
  identityToken: z.string().max(MAX_TOKEN_LENGTH),
  /** Apple gives one. The server needs it to revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(MAX_TOKEN_LENGTH).nullish(),
});
export type ProviderSignInRequest = z.infer<typeof providerSignInRequestSchema>;

/** After 'needs-code', sign in by a code mailed to `email`, and send the ticket with that code. */
export const providerSignInReplySchema = z.discriminatedUnion('kind', [
  signInReplySchema.extend({ kind: z.literal('signed-in') }),
  z.object({ kind: z.literal('needs-code'), email: z.string(), linkTicket: z.string() }),
]);
export type ProviderSignInReply = z.infer<typeof providerSignInReplySchema>;
