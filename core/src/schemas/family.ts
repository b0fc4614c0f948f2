import { z } from 'zod';
import { AVATARS } from '../avatars.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { nameProblem, repeatsLanguage, tidyName } from '../profiles.ts';
import { idSchema, languageSchema } from './common.ts';

export const childDetailsSchema = z.object({
  name: z
    .string()
    .overwrite(tidyName)
    .refine((name) => !nameProblem(name), `A name has 1 to ${MAX_NAME_LENGTH} characters.`),
  birthYear: z.int(),
  avatar: z.enum(AVATARS),
  languages: z
    .object({ primary: languageSchema, second: languageSchema.nullable() })
    .refine((pair) => !repeatsLanguage(pair), 'The two languages must differ.'),
});
export type ChildDetails = z.infer<typeof childDetailsSchema>;

/** The phone chooses the id, so that saving again after a lost reply makes no twin. */
export const childSchema = childDetailsSchema.extend({ id: idSchema });
export type Child = z.infer<typeof childSchema>;

export const childrenReplySchema = z.object({ children: z.array(childSchema) });
export type ChildrenReply = z.infer<typeof childrenReplySchema>;
