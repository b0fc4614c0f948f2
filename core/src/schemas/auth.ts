import { z } from 'zod';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits.ts';
import { isCode, isEmail, tidyCode, tidyEmail } from '../signIn.ts';
import { languageSchema } from './common.ts';
import { childSchema } from './family.ts';

const MAX_REFRESH_TOKEN_LENGTH = 200;

const emailSchema = z
  .string()
  .overwrite(tidyEmail)
  .refine(isEmail, `Give one e-mail address of at most ${MAX_EMAIL_LENGTH} characters.`);

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z.string().overwrite(tidyCode).refine(isCode, `A code has ${SIGN_IN_CODE_LENGTH} digits.`),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(MAX_REFRESH_TOKEN_LENGTH),
});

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
