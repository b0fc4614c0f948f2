import {
  nextWordTurn,
  WORD_GAME_MS,
  type Language,
  type WordAnswer,
  type WordTurn,
} from '@story/core';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useChild, useFamily, useServices } from '../../data/contexts.ts';
import { useProgressOf } from '../../data/useReader.ts';
import { useMyWords } from './useMyWords.ts';

export interface WordGame {
  language: Language;
  /** Null once the minute is over. A turn that has begun may always be finished. */
  turn: WordTurn | null;
  turnsPlayed: number;
  score: number;
  /** How much of the minute had gone when this turn began, from 0 to 1. */
  timeUsed: number;
  /** Ends the turn with the picture that the child tapped. */
  answer: (pictureId: string) => void;
}

export function useWordGame(): WordGame {
  const { clock, newId, random } = useServices();
  const { records } = useFamily();
  const { id: childId, languages } = useChild();
  const language = languages.second ?? languages.primary;
  const myWords = useMyWords();
  const earlier = useProgressOf(childId).wordAnswers.filter((one) => one.language === language);
  const [startedAtMs] = useState(clock.elapsedMs);
  const [game, setGame] = useState(() => ({
    turn: nextWordTurn(myWords, earlier, random),
    turnsPlayed: 0,
    score: 0,
    timeUsed: 0,
  }));

  function answer(tappedId: string): void {
    if (!game.turn) return;
    const pictureId = game.turn.word.id;
    const right = tappedId === pictureId;
    const given: WordAnswer = {
      kind: 'word',
      id: newId(),
      childId,
      pictureId,
      language,
      right,
      answeredAt: clock.now().toISOString(),
    };
    // An answer that cannot be saved only changes which word comes next.
    records.save([given]).catch(noop);
    const timeUsed = (clock.elapsedMs() - startedAtMs) / WORD_GAME_MS;
    setGame({
      turn: timeUsed < 1 ? nextWordTurn(myWords, [...earlier, given], random) : null,
      turnsPlayed: game.turnsPlayed + 1,
      score: game.score + Number(right),
      timeUsed,
    });
  }

  return { ...game, language, answer };
}
