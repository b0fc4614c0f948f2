import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import type { Cutout, Line, Localized, MediaPath, Spoken } from '@story/core';
import { invariant, memoize } from 'es-toolkit';
import type { Picture } from '../art/picture.ts';
import type { Scrap } from '../film/scrap.ts';
import { hashOf } from '../hash.ts';
import type { Library } from '../library/readLibrary.ts';
import type { Wording } from '../library/wordings.ts';
import { BUILD_CACHE } from '../paths.ts';
import { cachedScrap, cachedWebp } from './pictureCache.ts';

type ScrapImage = Pick<Cutout, 'image' | 'box'>;

/** Names each picture and clip that a build uses by its hash, and remembers where its file is. */
export interface MediaSet {
  files: Map<MediaPath, string>;
  addPicture(folder: string, picture: Picture, width: number): Promise<MediaPath>;
  /** Null for a blank scrap. */
  addScrap(folder: string, scrap: Scrap, pixelsPerUnit: number): Promise<ScrapImage | null>;
  addLine(folder: string, wording: Wording): Line;
  addPhrase(folder: string, wordings: Wording[]): Localized<Spoken>;
}

export function createMediaSet(clips: Library['clips']): MediaSet {
  const files = new Map<MediaPath, string>();
  const hashOfFile = memoize((file: string) => hashOf(readFileSync(file)));

  function addFile(folder: string, file: string): MediaPath {
    const path = `${folder}/${hashOfFile(file)}${extname(file)}`;
    files.set(path, file);
    return path;
  }

  async function addPicture(folder: string, picture: Picture, width: number): Promise<MediaPath> {
    return addFile(folder, await cachedWebp(BUILD_CACHE, picture, width));
  }

  async function addScrap(
    folder: string,
    scrap: Scrap,
    pixelsPerUnit: number,
  ): Promise<ScrapImage | null> {
    const cut = await cachedScrap(BUILD_CACHE, scrap, pixelsPerUnit);
    return cut && { box: cut.box, image: addFile(folder, cut.file) };
  }

  function addLine(folder: string, wording: Wording): Line {
    const clip = clips.get(wording);
    invariant(clip, `"${wording.text}" has no narration.`);
    const { file, durationMs, words } = clip;
    return { text: wording.text, audio: addFile(folder, file), durationMs, words };
  }

  function addPhrase(folder: string, wordings: Wording[]): Localized<Spoken> {
    const phrase: Localized<Spoken> = {};
    for (const wording of wordings) {
      const { text, audio } = addLine(folder, wording);
      phrase[wording.language] = { text, audio };
    }
    return phrase;
  }

  return { files, addPicture, addScrap, addLine, addPhrase };
}
