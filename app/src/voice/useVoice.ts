import { useFocusEffect } from '@react-navigation/native';
import type { MediaPath, Spoken } from '@story/core';
import { noop } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useFamily } from '../data/contexts.ts';
import { isInBackground, whenAppBecomes } from '../device/appState.ts';
import type { Utterance } from './narrator.ts';

/** Things to say in a row. One that a language lacks is passed over. */
export type Speech = (Spoken | undefined)[];
type Clips = (Pick<Spoken, 'audio'> | undefined)[];

export interface Voice {
  say: (speech: Clips) => void;
  /** The clip being heard. */
  saying: MediaPath | null;
}

/** Lets a screen speak while it is in front. It says `opening` when it first appears. */
export function useVoice(opening: Speech = []): Voice {
  const [saying, setSaying] = useState<MediaPath | null>(null);
  return { say: useSpeaker(opening, setSaying), saying };
}

/** For a screen that says nothing more. It is not drawn again as each clip starts and ends. */
export function useOpeningSpeech(opening: Speech): void {
  useSpeaker(opening, noop);
}

function useSpeaker(opening: Speech, onSaying: (clip: MediaPath | null) => void): Voice['say'] {
  const { narrator, media } = useFamily();
  const utterance = useRef<Utterance | null>(null);

  const say = useCallback(
    function sayInTurn(speech: Clips): void {
      const [first, ...rest] = speech.filter((spoken) => spoken !== undefined);
      utterance.current?.pause();
      utterance.current = null;
      onSaying(first?.audio ?? null);
      if (!first) return;
      const started = narrator.say(first.audio, ({ kind }) => {
        const isOver = kind === 'ended' || kind === 'failed';
        if (isOver && utterance.current === started) sayInTurn(rest);
      });
      utterance.current = started;
      media.loadAhead(rest.map((spoken) => spoken.audio));
    },
    [narrator, media, onSaying],
  );

  const unsaid = useRef(opening);
  useFocusEffect(
    useCallback(() => {
      // A story can end behind a locked screen. Its quiz then waits to speak.
      function open(): void {
        if (isInBackground()) return;
        say(unsaid.current);
        unsaid.current = [];
      }
      open();
      const stopWaiting = whenAppBecomes('active', open);
      return () => {
        stopWaiting();
        say([]);
      };
    }, [say]),
  );

  return say;
}
