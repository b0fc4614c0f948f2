import { join } from 'node:path';
import { LANGUAGES, type Language } from '@story/core';
import { namesIn } from './folders.ts';
import { unknown, type Place, type Problems } from './problems.ts';
import { readTextFile } from './textFile.ts';
import { isLanguage, textProblem, tidyText, type Wording } from './wordings.ts';

const TITLE_MARK = /^#(?!#)\s*/;
const PAGE_MARK = '##';
const MISSING_LINE_MARK = '-';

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
  const start = startOfText(folder, language);
  const markdown = readTextFile(start.file, problems);
  if (markdown === null) return null;
  const [heading, ...rows] = rowsOf(markdown, start.file, language);
  if (!heading || !TITLE_MARK.test(heading.text)) {
    problems.add(heading?.place ?? start, 'Begin with the title, as "# Title".');
    return null;
  }
  const title: Wording = { ...heading, kind: 'phrase', text: heading.text.replace(TITLE_MARK, '') };
  checkText(title, problems);
  if (rows.length === 0) problems.add(title.place, 'The story has no pages.');
  return { language, title, pages: pagesOf(rows, problems) };
}

function startOfText(folder: string, name: string): Place {
  return { file: join(folder, `${name}.md`), line: 1 };
}

function rowsOf(markdown: string, file: string, language: Language): Wording[] {
  return markdown.split('\n').flatMap((row, index) => {
    const text = tidyText(row);
    return text ? { language, text, kind: 'line', place: { file, line: index + 1 } } : [];
  });
}

function pagesOf(rows: Wording[], problems: Problems): StoryText['pages'] {
  const pages: StoryText['pages'] = [];
  for (const row of rows) {
    const page = pages.at(-1);
    if (row.text === PAGE_MARK) {
      pages.push({ place: row.place, lines: [] });
    } else if (!page || row.text.startsWith('#')) {
      problems.add(row.place, `Begin each page with "${PAGE_MARK}" alone on its line.`);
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
