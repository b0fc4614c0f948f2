import { splitMediaPath, type OwnVoice, type RecordingDetails } from '@story/core';
import type { Folder } from '../../device/files.ts';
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

/** A kept take has a media path, so it plays like any other clip. */
export async function keepTake(
  { index, uri, durationMs }: NewTake,
  folder: Folder,
  id: string,
): Promise<Take> {
  const take = { index, durationMs, audio: `takes/${id}.m4a` };
  await folder.take(uri, fileNameOf(take));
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
