import {
  MEDIA_HASH_LENGTH,
  splitMediaPath,
  type OwnVoice,
  type RecordingDetails,
} from '@story/core';
import type { Files, Folder } from '../../device/files.ts';
import type { MediaStore } from '../api/familyApi.ts';

type Take = OwnVoice['pageClips'][number];

/** A page fresh from the microphone. */
export interface NewTake {
  index: number;
  uri: string;
  durationMs: number;
}

export function fileNameOf(take: Take): string {
  return splitMediaPath(take.audio).fileName;
}

/** A take gets the name that the server will give it, so it plays like any other clip. */
export async function keepTake({ index, uri, durationMs }: NewTake, files: Files): Promise<Take> {
  const hash = (await files.sha256Of(uri)).slice(0, MEDIA_HASH_LENGTH);
  const take = { index, durationMs, audio: `takes/${hash}.m4a` };
  await files.folders.takes.take(uri, fileNameOf(take));
  return take;
}

export async function uploadTakes(
  takes: Take[],
  folder: Folder,
  mediaStore: MediaStore,
): Promise<RecordingDetails['pageClips']> {
  const pageClips = [];
  for (const take of takes) {
    const uri = folder.find(fileNameOf(take));
    if (!uri) throw new Error(`The take of page ${take.index + 1} is gone.`);
    const { handle } = await mediaStore.upload(uri);
    pageClips.push({ index: take.index, handle });
  }
  return pageClips;
}
