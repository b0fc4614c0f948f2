import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { serviceAccountSchema } from '../outside/googleApi.ts';

const appleKeyFile = fileSetting('a .p8 key', (bytes) => checkedKey(bytes.toString()));
const serviceAccountFile = fileSetting("a service account's JSON key", (bytes) => {
  const account = serviceAccountSchema.parse(JSON.parse(bytes.toString()));
  return { ...account, private_key: checkedKey(account.private_key) };
});

/** Each group is set whole, or left out to switch its service off. */
export const OUTSIDE_GROUPS = {
  appStore: z.object({
    APP_STORE_APPLE_ID: z.coerce.number("must be the app's number in App Store Connect").int(),
    APP_STORE_ISSUER_ID: z.string('must be the issuer id of the In-App Purchase key'),
    APP_STORE_KEY_ID: z.string('must be the id of the In-App Purchase key'),
    APP_STORE_KEY_FILE: appleKeyFile,
    APP_STORE_ROOT_FILE: fileSetting(
      "Apple's root certificate",
      (bytes) => new X509Certificate(bytes).raw,
    ),
  }),
  apple: z.object({
    APPLE_TEAM_ID: z.string("must be the developer team's id"),
    APPLE_KEY_ID: z.string('must be the id of the key for push and sign-in'),
    APPLE_KEY_FILE: appleKeyFile,
    APPLE_PUSH_HOST: z
      .enum(['api.push.apple.com', 'api.sandbox.push.apple.com'], 'must be a host of APNs')
      .default('api.push.apple.com'),
  }),
  play: z.object({
    PLAY_ACCOUNT_FILE: serviceAccountFile,
    PLAY_PUSH_AUDIENCE: z.string('must be the audience of the Pub/Sub push subscription'),
    PLAY_PUSH_EMAIL: z.email('must be the service account of the Pub/Sub push subscription'),
  }),
  fcm: z.object({ FCM_ACCOUNT_FILE: serviceAccountFile }),
  google: z.object({ GOOGLE_CLIENT_IDS: z.string().transform((list) => list.split(/, */)) }),
};

/** Names a file, and becomes what is in it. */
function fileSetting<Value>(content: string, read: (bytes: Buffer) => Value): z.ZodType<Value> {
  const message = `must be a file that holds ${content}`;
  return z.string(message).transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

/** Throws unless the text is a private key. */
function checkedKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}
