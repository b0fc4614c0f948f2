import { z } from 'zod';
import { idSchema, instantSchema, languageSchema, slugSchema } from './common.ts';
import { nameSchema } from './family.ts';

/** An uploaded clip's file name. It comes from the bytes, so a retry gets the same one. */
const handleSchema = z.string().regex(/^[0-9a-f]{1,64}\.\w{1,8}$/, 'Give the handle of an upload.');

/** `url` is the clip's MediaPath. */
export const uploadedClipSchema = z.object({
  handle: handleSchema,
  url: z.string(),
  size: z.int(),
});
export type UploadedClip = z.infer<typeof uploadedClipSchema>;

/** `index` is the page's, from 0. */
const chosenClipSchema = z.object({ index: z.int().min(0), handle: handleSchema });

/** What the phone saves. It may cover only some of the story's pages. */
export const recordingDetailsSchema = z.object({
  name: nameSchema,
  storyId: slugSchema,
  language: languageSchema,
  pageClips: z
    .array(chosenClipSchema)
    .min(1)
    .refine(
      (clips) => new Set(clips.map(({ index }) => index)).size === clips.length,
      'A page has one clip.',
    ),
});
export type RecordingDetails = z.infer<typeof recordingDetailsSchema>;

/** `audio` is a MediaPath. The server measured the duration and the size. */
const pageClipSchema = chosenClipSchema.extend({
  audio: z.string(),
  durationMs: z.int(),
  size: z.int(),
});
export type PageClip = z.infer<typeof pageClipSchema>;

export const recordingSchema = recordingDetailsSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  pageClips: z.array(pageClipSchema),
});
export type Recording = z.infer<typeof recordingSchema>;

export const recordingsReplySchema = z.object({ recordings: z.array(recordingSchema) });
export type RecordingsReply = z.infer<typeof recordingsReplySchema>;
