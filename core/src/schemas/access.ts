import { z } from 'zod';
import { MAX_TOKEN_LENGTH } from '../limits.ts';
import { ageBandSchema, instantSchema, slugSchema } from './common.ts';

/** A band's Story of the Day, free from `opensAt` until just before `closesAt`. */
export const dailyStorySchema = z.object({
  ageBand: ageBandSchema,
  storyId: slugSchema,
  opensAt: instantSchema,
  closesAt: instantSchema,
});
export type DailyStory = z.infer<typeof dailyStorySchema>;

export const storeNameSchema = z.enum(['app-store', 'play']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** Once premium has ended, `plan` is 'none' and `expiresAt` says when it did. */
export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(['trial', 'monthly', 'yearly', 'none']),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  store: storeNameSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = Exclude<Entitlement['plan'], 'none'>;

/** A purchase or a restore: the App Store's signed transaction, or Play's purchase token. */
export const purchaseSchema = z.object({
  store: storeNameSchema,
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type Purchase = z.infer<typeof purchaseSchema>;
