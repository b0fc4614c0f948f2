import {
  createLineQueue,
  withOwnVoice,
  type Child,
  type Film,
  type Help,
  type LanguagePair,
  type OwnVoice,
  type ReadingMode,
  type StoryContent,
  type StorySummary,
} from '@story/core';
import { createStore, type StoreApi } from 'zustand';
import type { Family } from '../../../data/family.ts';
import type { Phone } from '../../../data/phone.ts';
import { createPlayback, type Playback } from '../playback.ts';

/** What the child chose on Story Detail. */
export interface ReadingChoice {
  story: StorySummary;
  pair: LanguagePair;
  mode: ReadingMode;
  help: Help;
  ownVoice: OwnVoice | null;
}

export interface ReadingRequest extends ReadingChoice {
  phone: Phone;
  family: Family;
  child: Child;
  content: StoryContent;
  film: Film | null;
  firstPage: number;
  fade: 'at-wind-down' | 'always' | 'never';
}

interface Saving {
  /** The story is over, and the attempt to save that is too. */
  isClosed: boolean;
  hasFailed: boolean;
}

/** One child going through one story. None of it needs React, so it runs with the screen off. */
export interface Reading extends ReadingRequest {
  playback: Playback;
  saving: StoreApi<Saving>;
}

/** Something that goes on beside a reading, until the function that it returns is called. */
export type Companion = (reading: Reading) => () => void;

export function createReading(request: ReadingRequest): Reading {
  const { content, ownVoice, pair, firstPage, help, family } = request;
  const pages = ownVoice ? withOwnVoice(content.pages, ownVoice) : content.pages;
  return {
    ...request,
    playback: createPlayback(createLineQueue(pages, pair, firstPage, help), family.narrator),
    saving: createStore<Saving>(() => ({ isClosed: false, hasFailed: false })),
  };
}

/** A parent can change the limit or the bedtime on another phone in the middle of a story. */
export function profileNow({ family, child }: Reading): Child {
  return family.children.getState().find(({ id }) => id === child.id) ?? child;
}

export function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
