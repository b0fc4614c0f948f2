import { z } from 'zod';
import { entitlementSchema } from './access.ts';
import { accountSchema, providerSchema } from './auth.ts';
import { instantSchema, languageSchema } from './common.ts';
import { childSchema } from './family.ts';
import { progressRecordSchema } from './progress.ts';
import { recordingSchema } from './recordings.ts';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const consentRequestSchema = z.object({
  policyVersion: z.string().regex(/^[\w.-]{1,40}$/, 'Give a version such as "2027-01-08".'),
});
export type ConsentRequest = z.infer<typeof consentRequestSchema>;

const consentSchema = consentRequestSchema.extend({ givenAt: instantSchema });
export type Consent = z.infer<typeof consentSchema>;

export const accountSettingsSchema = z.object({
  /** That of the phone that synced last. */
  timeZone: z.string(),
  /** Whether new stories are announced. Off until the parent turns it on. */
  announcements: z.boolean(),
  /** The newest that the parent gave. */
  consent: consentSchema.nullable(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** What is left out stays as it is. */
export const settingsChangeSchema = accountSettingsSchema.pick({ announcements: true }).partial();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

/** The phone's APNs or FCM token. `language` is the parent's. */
export const pushRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[\w:-]+$/, 'Give the token as the platform gave it.'),
  language: languageSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** What the server keeps about a family. */
export const familyExportSchema = z.object({
  exportedAt: instantSchema,
  account: accountSchema.extend({ createdAt: instantSchema, providers: z.array(providerSchema) }),
  settings: accountSettingsSchema,
  consents: z.array(consentSchema),
  entitlement: entitlementSchema,
  children: z.array(childSchema),
  records: z.array(progressRecordSchema),
  recordings: z.array(recordingSchema),
});
export type FamilyExport = z.infer<typeof familyExportSchema>;
