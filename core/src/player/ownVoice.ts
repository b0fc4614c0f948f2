import { compact } from 'es-toolkit';
import type { PageClip, Recording } from '../schemas/recordings.ts';
import type { Line, Page } from '../schemas/stories.ts';

/** What the player needs of a parent's recording, whether or not it has been uploaded. */
export interface OwnVoice extends Pick<Recording, 'id' | 'name' | 'storyId' | 'language'> {
  pageClips: Pick<PageClip, 'index' | 'audio' | 'durationMs'>[];
}

/** Each recorded page becomes one long line. The narrator keeps the other pages. */
export function withOwnVoice(pages: Page[], { language, pageClips }: OwnVoice): Page[] {
  return pages.map((page, pageIndex) => {
    const clip = pageClips.find(({ index }) => index === pageIndex);
    if (!clip) return page;
    const lines = compact(page.lines[language] ?? []);
    const wholePage: Line = {
      text: lines.map((line) => line.text).join('\n'),
      latin: compact(lines.map((line) => line.latin)).join('\n') || undefined,
      audio: clip.audio,
      durationMs: clip.durationMs,
      words: [],
    };
    return { ...page, lines: { ...page.lines, [language]: [wholePage] } };
  });
}
