import { wordsBegun, type Line, type WordTiming } from '@story/core';
import { useEffect, useState } from 'react';
import type { ClipEvent } from '../../device/audio.ts';
import type { Playback } from './playback.ts';

/** A word or a line that the child has asked to hear. */
export interface Aside {
  lit: WordTiming | undefined;
  say: (line: Line, word?: WordTiming) => void;
}

export function useAside(playback: Playback): Aside {
  const [lit, setLit] = useState<WordTiming>();
  useEffect(() => playback.queue.subscribe(() => setLit(undefined)), [playback]);

  function say(line: Line, word?: WordTiming): void {
    function follow(event: ClipEvent): void {
      if (event.kind !== 'progressed') setLit(undefined);
      else setLit(word ?? line.words[wordsBegun(line, event.positionMs) - 1]);
    }
    setLit(word);
    playback.sayAside(line.audio, follow, word);
  }

  return { lit, say };
}
