import { isEmail, tidyEmail } from '@story/core';
import { mapValues } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { bucketSchema, folderSchema, type MediaSettings } from './mediaSettings.ts';
import { OUTSIDE_GROUPS } from './outsideSettings.ts';

const EVERY_INTERFACE = '0.0.0.0';
const DEFAULT_PORT = 3000;
const HIGHEST_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;
const DEFAULT_APP_ID = 'app.bilingualkidsstory';
const DEFAULT_SIGN_IN_CALLS = 200;
const PRIVATE_RANGES = [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
];

// No message repeats a value, since several of them hold passwords.
const basicsSchema = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().default(EVERY_INTERFACE),
  PORT: z.coerce
    .number(`must be a whole number from 0 to ${HIGHEST_PORT}`)
    .int()
    .min(0)
    .max(HIGHEST_PORT)
    .default(DEFAULT_PORT),
  SECRET: z
    .string(`must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`)
    .refine(
      (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_VARIETY,
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an address such as smtps://user:password@host',
  }),
  MAIL_FROM: z.string('must be one sender, such as "Stories <hello@example.com>"').refine(isSender),
  APP_ID: z.string().default(DEFAULT_APP_ID),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/, */))
    .refine(
      (ranges) => ranges.every((range) => ipaddr.isValidCIDR(range)),
      'must be ranges such as 10.0.0.0/8, with commas between',
    )
    .default(PRIVATE_RANGES),
  SIGN_IN_CALLS_PER_HOUR: z.coerce
    .number('must be a whole number above 0')
    .int()
    .positive()
    .default(DEFAULT_SIGN_IN_CALLS),
});

type Groups = typeof OUTSIDE_GROUPS;
type OutsideSettings = { [Name in keyof Groups]: z.infer<Groups[Name]> | null };
export type Settings = z.infer<typeof basicsSchema> & OutsideSettings & { media: MediaSettings };

type Given = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Names every problem at once, so that an operator needs one try to fix them. */
export function readSettings(environment: Given): Settings {
  const given = withoutEmpty(environment);
  const { appStore, apple, play, fcm, google } = OUTSIDE_GROUPS;
  const schema = basicsSchema.extend({
    media: mediaSchemaFor(given),
    appStore: appStore.nullable(),
    apple: apple.nullable(),
    play: play.nullable(),
    fcm: fcm.nullable(),
    google: google.nullable(),
  });
  const groups = mapValues(OUTSIDE_GROUPS, (group) => (setsAnyOf(given, group) ? given : null));
  return parse(schema, { ...given, ...groups, media: given });
}

/** For the studio, which publishes to the storage that the server reads. */
export function readMediaSettings(environment: Given): MediaSettings {
  const given = withoutEmpty(environment);
  return parse(mediaSchemaFor(given), given);
}

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `- ${String(path.at(-1))} ${message}`,
  );
  throw new SettingsError(['These settings are missing or wrong:', ...problems].join('\n'));
}

function mediaSchemaFor(given: Given): z.ZodType<MediaSettings> {
  return setsAnyOf(given, bucketSchema.omit({ MEDIA_FOLDER: true })) ? bucketSchema : folderSchema;
}

function setsAnyOf(given: Given, group: z.ZodObject): boolean {
  return Object.keys(group.shape).some((name) => name in given);
}

function withoutEmpty(environment: Given): Given {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

function isSender(text: string): boolean {
  const [sender, ...others] = addressparser(text);
  return others.length === 0 && isEmail(tidyEmail(sender?.address ?? ''));
}
