import { join } from 'node:path';
import { LANGUAGES, type Language } from '@story/core';
import { isNull, partition } from 'es-toolkit';
import { namesIn } from './folders.ts';
import { LIMITS } from './limits.ts';
import { MISSING_LINE_MARK, PAGE_MARK, PAGE_RULE, readMarkdown } from './markdown.ts';
import { unknown, type Place, type Problems } from './problems.ts';
import { isLanguage, textProblem, type Wording } from './wordings.ts';

export interface StoryText {
  language: Language;
  title: Wording;
  /** A null keeps the place of a line that has no translation. */
  pages: { place: Place; lines: (Wording | null)[] }[];
}

/** A story's languages are those that it has a Markdown file for. */
export function languagesIn(folder: string, problems: Problems): Language[] {
  const names = namesIn(folder, '.md');
  for (const name of names.filter((name) => !isLanguage(name))) {
    problems.add(startOfText(folder, name), unknown('language', name, LANGUAGES));
  }
  if (names.length === 0) problems.add(startOfText(folder, 'en'), 'The story has no text.');
  return LANGUAGES.filter((language) => names.includes(language));
}

export function readStoryText(
  folder: string,
  language: Language,
  problems: Problems,
): StoryText | null {
  const markdown = readMarkdown(startOfText(folder, language).file, problems);
  if (!markdown) return null;
  const title: Wording = { ...markdown.title, language, kind: 'phrase' };
  const rows = markdown.rows.map((row): Wording => ({ ...row, language, kind: 'line' }));
  checkText(title, problems);
  if (rows.length === 0) problems.add(title.place, 'The story has no pages.');
  if (!checkLength(rows, problems)) return null;
  const pages = pagesOf(rows, problems);
  const lines = pages.flatMap((page) => page.lines);
  if (lines.length > 0 && lines.every(isNull)) problems.add(title.place, 'The story has no text.');
  return { language, title, pages };
}

function startOfText(folder: string, name: string): Place {
  return { file: join(folder, `${name}.md`), line: 1 };
}

/** False for a text that is too long to be read any further. */
function checkLength(rows: Wording[], problems: Problems): boolean {
  const [pages, lines] = partition(rows, ({ text }) => text === PAGE_MARK);
  const extraPage = pages[LIMITS.pages];
  const extraLine = lines[LIMITS.lines];
  if (extraPage) problems.add(extraPage.place, `A story may have at most ${LIMITS.pages} pages.`);
  if (extraLine) problems.add(extraLine.place, `A story may have at most ${LIMITS.lines} lines.`);
  return !extraPage && !extraLine;
}

function pagesOf(rows: Wording[], problems: Problems): StoryText['pages'] {
  const pages: StoryText['pages'] = [];
  for (const row of rows) {
    const page = pages.at(-1);
    if (row.text === PAGE_MARK) {
      pages.push({ place: row.place, lines: [] });
    } else if (!page || row.text.startsWith('#')) {
      problems.add(row.place, PAGE_RULE);
    } else if (row.text === MISSING_LINE_MARK) {
      page.lines.push(null);
    } else {
      checkText(row, problems);
      page.lines.push(row);
    }
  }
  for (const { place, lines } of pages) {
    if (lines.length === 0) problems.add(place, 'This page has no lines.');
  }
  return pages;
}

function checkText({ text, language, place }: Wording, problems: Problems): void {
  const problem = textProblem(text, language);
  if (problem) problems.add(place, problem);
}
