import { statSync } from 'node:fs';
import { isEmail, tidyEmail } from '@story/core';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const EVERY_INTERFACE = '0.0.0.0';
const DEFAULT_PORT = 3000;
const HIGHEST_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;

// No message repeats a value, since several of them hold passwords.
const settingsSchema = z.object({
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
    .min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an address such as smtps://user:password@host',
  }),
  MAIL_FROM: z.string('must be one sender, such as "Stories <hello@example.com>"').refine(isSender),
  MEDIA_FOLDER: z.string('must be a folder that exists').refine(isFolder),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Names every problem at once, so that an operator needs one try to fix them. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `- ${path.join('')} ${message}`);
  throw new SettingsError(['These settings are missing or wrong:', ...problems].join('\n'));
}

function isSender(text: string): boolean {
  const [sender, ...others] = addressparser(text);
  return others.length === 0 && isEmail(tidyEmail(sender?.address ?? ''));
}

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}
