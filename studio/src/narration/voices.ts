import { LANGUAGES } from '@story/core';
import { z } from 'zod';

const voiceSchema = z.strictObject({
  engine: z.enum(['kokoro', 'piper', 'espeak']),
  name: z.string().regex(/^[\w+-]+$/),
  /** Which of a Piper voice's speakers, if it has several. */
  speaker: z.int().nonnegative().optional(),
  /** 1 is the voice's own pace. */
  speed: z.number().min(0.5).max(2).default(1),
});
export type Voice = z.infer<typeof voiceSchema>;

export const voicesSchema = z.record(z.enum(LANGUAGES), voiceSchema);
export type Voices = z.infer<typeof voicesSchema>;

/** Everything about a voice that changes its sound: "kokoro af_heart x0.9". */
export function describeVoice({ engine, name, speaker, speed }: Voice): string {
  return `${engine} ${name}${speaker === undefined ? '' : `#${speaker}`} x${speed}`;
}
