import { randomUUID } from 'node:crypto';
import {
  filmFolderOf,
  type Child,
  type Film,
  type ReadingSession,
  type RecordingDetails,
  type Story,
  type StorySummary,
} from '@story/core';

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';
export const APP_ID = 'com.example.stories';

export const YESTERDAY = '2027-03-14T10:00:00.000Z';
export const NEXT_MONTH = '2027-04-15T10:00:00.000Z';
export const NEXT_YEAR = '2028-03-15T10:00:00.000Z';

export function codeOtherThan(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export function aChild(changes: Partial<Child> = {}): Child {
  return {
    id: randomUUID(),
    name: 'Meera',
    birthYear: 2020,
    avatar: 'peacock',
    languages: { primary: 'ta', second: 'en' },
    dailyLimitMinutes: null,
    bedtime: null,
    growsSecondLanguage: false,
    showsLatinSpelling: false,
    ...changes,
  };
}

export function aReading(child: Child, changes: Partial<ReadingSession> = {}): ReadingSession {
  return {
    kind: 'reading',
    id: randomUUID(),
    childId: child.id,
    storyId: 'crow',
    mode: 'play',
    languages: ['ta', 'en'],
    startedAt: '2027-03-15T09:00:00.000Z',
    localDay: '2027-03-15',
    seconds: 60,
    completed: false,
    ...changes,
  };
}

export function aRecording(clips: { handle: string }[]): RecordingDetails & { id: string } {
  const pageClips = clips.map(({ handle }, index) => ({ index, handle }));
  return { id: randomUUID(), name: 'Amma', storyId: 'crow', language: 'ta', pageClips };
}

export function aStory(id: string, changes: Partial<StorySummary> = {}): Story {
  const summary: StorySummary = {
    id,
    revision: 'first',
    title: { en: { text: 'A Story', audio: 'catalog/a1.m4a' } },
    cover: 'catalog/b2.webp',
    theme: 'moral',
    ageBand: '6-8',
    isFree: true,
    hasMagic: false,
    languages: ['en'],
    pageCount: 1,
    durationMs: { en: 900 },
    publishedOn: '2027-01-01',
    credits: 'A folk tale.',
    ...changes,
  };
  const line = { text: 'Caw!', audio: `${id}/c3.m4a`, durationMs: 900, words: [] };
  return {
    summary,
    film: summary.hasMagic ? aFilm(summary) : null,
    content: {
      id,
      revision: summary.revision,
      pages: [{ picture: `${id}/d4.webp`, lines: { en: [line, null] } }],
      quizzes: {
        '3-5': { id: `${id}-3-5`, questions: [] },
        '6-8': { id: `${id}-6-8`, questions: [] },
        '9-12': { id: `${id}-9-12`, questions: [] },
      },
    },
  };
}

function aFilm({ id, revision }: StorySummary): Film {
  const box = { left: 0, top: 0, width: 1, height: 1 };
  const wing = { motion: {}, image: `${filmFolderOf(id)}/e5.webp`, box };
  const layers = [{ depth: 0, pieces: [{ motion: {}, pieces: [wing] }] }];
  return { id, revision, pages: [{ lineCount: 2, shot: {}, subject: {}, layers }] };
}
