import { statSync } from 'node:fs';
import { z } from 'zod';
import { bucketMediaStorage } from '../media/bucketStorage.ts';
import { folderMediaStorage, type MediaStorage } from '../media/storage.ts';

export const folderSchema = z.object({
  MEDIA_FOLDER: z.string('must be a folder that exists').refine(isFolder),
});

export const bucketSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an address such as https://host' }),
  S3_REGION: z.string("must be the bucket's region"),
  S3_BUCKET: z.string("must be the bucket's name"),
  S3_ACCESS_KEY: z.string('must be the id of an access key'),
  S3_SECRET_KEY: z.string("must be that key's secret"),
  MEDIA_FOLDER: z.never('must be left out when there is a bucket').optional(),
});

export type MediaSettings = z.infer<typeof folderSchema | typeof bucketSchema>;

export function openMediaStorage(settings: MediaSettings): MediaStorage {
  if (settings.MEDIA_FOLDER !== undefined) return folderMediaStorage(settings.MEDIA_FOLDER);
  return bucketMediaStorage({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    name: settings.S3_BUCKET,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY, secretAccessKey: settings.S3_SECRET_KEY },
  });
}

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}
