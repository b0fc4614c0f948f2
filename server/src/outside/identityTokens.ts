import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  // Apple sends it as a string at times.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** Google's: the domain of a Workspace account. */
  hd: z.string().optional(),
});
type IdentityClaims = z.infer<typeof claimsSchema>;

interface Expected {
  keys: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
}

/** Null for an OpenID token that is not valid. Rejects if the issuer's keys cannot be fetched. */
export async function verifyIdentityToken(
  token: string,
  { keys, issuer, audience }: Expected,
  now: Date,
): Promise<IdentityClaims | null> {
  const keyFor: JWTVerifyGetKey = async (header, signed) => {
    try {
      return await keys(header, signed);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new Error("The issuer's keys could not be fetched.", { cause });
    }
  };
  try {
    const checks = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['exp'] };
    const { payload } = await jwtVerify(token, keyFor, { ...checks, currentDate: now });
    return claimsSchema.safeParse(payload).data ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
