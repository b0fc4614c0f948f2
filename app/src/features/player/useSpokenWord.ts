import { wordsBegun, type Line, type WordTiming } from '@story/core';
import { useEffect, useState } from 'react';
import type { Playback, Playhead } from './playback.ts';

/** The word of `line` that the voice has reached during the queue's play `playId`. */
export function useSpokenWord(
  playback: Playback,
  line: Line,
  playId: number | null,
): WordTiming | undefined {
  const [reached, setReached] = useState<{ playId: number; word: WordTiming | undefined }>();

  useEffect(() => {
    if (playId === null) return;
    let begun = 0;
    let word: WordTiming | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(playhead: Playhead | null): void {
      clearTimeout(timer);
      if (playhead?.playId !== playId || playback.queue.getState().status !== 'playing') return;
      // The clock may have run a little ahead of the audio, and a step back would flicker.
      begun = Math.max(begun, wordsBegun(line, playhead.positionMs));
      if (word !== line.words[begun - 1]) {
        word = line.words[begun - 1];
        setReached({ playId, word });
      }
      // The audio reports only a few times a second, so the next word is lit by the clock.
      const next = line.words[begun];
      if (!next) return;
      const waitMs = (next.startMs - playhead.positionMs) / playhead.speed;
      timer = setTimeout(() => follow({ ...playhead, positionMs: next.startMs }), waitMs);
    }

    follow(playback.playhead.getState());
    const unsubscribe = playback.playhead.subscribe((playhead, before) => {
      const hasStartedAgain = playhead && before && playhead.positionMs < before.positionMs;
      if (hasStartedAgain) begun = 0;
      follow(playhead);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [playback, line, playId]);

  return reached?.playId === playId ? reached.word : undefined;
}
