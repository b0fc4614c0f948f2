import { z } from 'zod';
import { AVATARS } from '../avatars.ts';
import { DAILY_LIMIT_STEP_MINUTES, MAX_DAILY_LIMIT_MINUTES, MAX_NAME_LENGTH } from '../limits.ts';
import { nameProblem, repeatsLanguage, tidyName } from '../profiles.ts';
import { idSchema, languageSchema } from './common.ts';

export const nameSchema = z
  .string()
  .overwrite(tidyName)
  .refine((name) => !nameProblem(name), `A name has 1 to ${MAX_NAME_LENGTH} characters.`);

/** `start` is "HH:mm" on the phone's own clock. */
const bedtimeSchema = z.object({
  start: z.iso.time({ precision: z.TimePrecision.Minute }),
  windDown: z.boolean(),
});
export type Bedtime = z.infer<typeof bedtimeSchema>;

export const childDetailsSchema = z.object({
  name: nameSchema,
  birthYear: z.int(),
  avatar: z.enum(AVATARS),
  languages: z
    .object({ primary: languageSchema, second: languageSchema.nullable() })
    .refine((pair) => !repeatsLanguage(pair), 'The two languages must differ.'),
  dailyLimitMinutes: z
    .int()
    .min(DAILY_LIMIT_STEP_MINUTES)
    .max(MAX_DAILY_LIMIT_MINUTES)
    .multipleOf(DAILY_LIMIT_STEP_MINUTES)
    .nullable()
    .default(null),
  bedtime: bedtimeSchema.nullable().default(null),
  growsSecondLanguage: z.boolean().default(false),
  showsLatinSpelling: z.boolean().default(false),
});
export type ChildDetails = z.infer<typeof childDetailsSchema>;

/** The phone chooses the id, so that saving again after a lost reply makes no twin. */
export const childSchema = childDetailsSchema.extend({ id: idSchema });
export type Child = z.infer<typeof childSchema>;

export const childrenReplySchema = z.object({ children: z.array(childSchema) });
export type ChildrenReply = z.infer<typeof childrenReplySchema>;
