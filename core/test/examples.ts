import {
  progressOf,
  type ChildProgress,
  type Line,
  type Page,
  type Question,
  type ReadingSession,
  type StorySummary,
} from '../src/index.ts';

export const SEEDED = { seed: 2027, numRuns: 100 };

/** Clocks change at midnight in Santiago and by half an hour on Lord Howe, and never in Kolkata. */
export const ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'];

export const TODAY = '2027-03-15';

export function aLine(text: string): Line {
  return { text, audio: `story/${text}.m4a`, durationMs: 1000, words: [] };
}

export function aPage(texts: Record<string, (string | null)[]>): Page {
  const entries = Object.entries(texts).map(([language, lines]) => [
    language,
    lines.map((text) => (text === null ? null : aLine(text))),
  ]);
  return { picture: 'story/page.webp', lines: Object.fromEntries(entries) };
}

export function aSummary(details: Partial<StorySummary> = {}): StorySummary {
  return {
    id: 'story',
    revision: '1',
    title: {},
    cover: 'catalog/cover.webp',
    theme: 'moral',
    ageBand: '3-5',
    isFree: true,
    hasMagic: true,
    languages: ['en', 'hi'],
    pageCount: 8,
    durationMs: {},
    publishedOn: TODAY,
    credits: '',
    ...details,
  };
}

export function aSession(details: Partial<ReadingSession> = {}): ReadingSession {
  return {
    kind: 'reading',
    id: 'session',
    childId: 'mia',
    storyId: 'story',
    mode: 'play',
    languages: ['en'],
    startedAt: `${TODAY}T10:00:00.000Z`,
    localDay: TODAY,
    seconds: 60,
    completed: true,
    ...details,
  };
}

export function someProgress(records: Partial<ChildProgress> = {}): ChildProgress {
  return { ...progressOf('nobody', []), ...records };
}

export function aQuestion(id: string, kind: Question['kind'] = 'text'): Question {
  const answers = ['right', 'wrong', 'worse'].map((answer) => ({
    id: answer,
    label: {},
    picture: null,
  }));
  return { id, kind, prompt: {}, answers, rightAnswerId: 'right' };
}
