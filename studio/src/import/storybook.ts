import { LANGUAGES, type Language } from '@story/core';
import { unknown, type Place, type Problems } from '../library/problems.ts';
import { PAGE_MARK, PAGE_RULE, readMarkdown, type Row } from '../library/markdown.ts';
import { isLanguage } from '../library/wordings.ts';

const CREDIT = /^[*-] ?(?<role>[^:]+): ?(?<names>.*)$/;
const IN_BRACKETS = /^\[([^\]]*)\]$/;
const OPEN_LICENCE = /^(CC[- ]BY([- ]SA)?|CC0|Public Domain)([- ]\d\.\d)?$/i;
const NON_COMMERCIAL = /\bNC\b|non-?commercial/i;

/** One language of a Global Storybooks story. */
export interface Storybook {
  language: Language;
  title: Row;
  pages: string[][];
  /** By role, such as "Text", "Translation" and "License". */
  credits: Map<string, Row>;
}

/** The file has a title, then pages, of which the last is a list of "* Role: names". */
export function readStorybook(file: string, problems: Problems): Storybook | null {
  const markdown = readMarkdown(file, problems);
  if (!markdown) return null;
  const { title, rows } = markdown;
  const sections = sectionsOf(rows, problems);
  const credits = creditsIn(sections.at(-1) ?? []);
  const pages = sections.slice(0, -1).map((section) => section.map(({ text }) => text));
  const end = (rows.at(-1) ?? title).place;

  if (pages.flat().length === 0) problems.add(title.place, 'This story has no text.');
  checkLicence(credits.get('License'), end, problems);
  const language = readLanguage(credits.get('Language'), end, problems);
  credits.delete('Language');
  return language && { language, title, pages, credits };
}

function sectionsOf(rows: Row[], problems: Problems): Row[][] {
  const sections: Row[][] = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (row.text === PAGE_MARK) sections.push([]);
    else if (section) section.push(row);
    else problems.add(row.place, PAGE_RULE);
  }
  return sections;
}

function creditsIn(rows: Row[]): Storybook['credits'] {
  const credits: Storybook['credits'] = new Map();
  let role = 'Note';
  for (const { text, place } of rows) {
    // A row that names no role goes on from the one above.
    const credit = CREDIT.exec(text)?.groups;
    role = credit?.role ?? role;
    const added = credit?.names?.replace(IN_BRACKETS, '$1') ?? text;
    const names = `${credits.get(role)?.text ?? ''} ${added}`.trim();
    if (names) credits.set(role, { text: names, place });
  }
  return credits;
}

function checkLicence(licence: Row | undefined, end: Place, problems: Problems): void {
  if (!licence) {
    problems.add(end, 'The last page must name the licence, as "* License: [CC-BY]".');
  } else if (!OPEN_LICENCE.test(licence.text)) {
    const reason = NON_COMMERCIAL.test(licence.text)
      ? 'is non-commercial, and the app sells subscriptions'
      : 'is not CC-BY, CC-BY-SA, CC0 or Public Domain';
    problems.add(licence.place, `The licence "${licence.text}" ${reason}.`);
  }
}

function readLanguage(row: Row | undefined, end: Place, problems: Problems): Language | null {
  if (row && isLanguage(row.text)) return row.text;
  if (row) problems.add(row.place, unknown('language', row.text, LANGUAGES));
  else problems.add(end, 'The last page must name the language, as "* Language: en".');
  return null;
}
