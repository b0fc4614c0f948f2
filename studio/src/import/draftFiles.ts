import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { THEMES } from '@story/core';
import { uniq } from 'es-toolkit';
import { stringify } from 'yaml';
import { ILLUSTRATIONS_FOLDER } from '../library/illustrations.ts';
import { MISSING_LINE_MARK, PAGE_MARK } from '../library/markdown.ts';
import { nameOf } from '../library/wordings.ts';
import { reflow } from './reflow.ts';
import type { Storybook } from './storybook.ts';

// Creative Commons licences ask for the source, and for a note of what was changed.
const SOURCE_CREDIT = 'From Global Storybooks, with narration and quizzes added.';

/** Left blank, so that `check` asks the editor for them. */
const OPEN_FACTS = `\
draft: true
theme: # ${THEMES.join(', ')}
ages: # 3-5, 6-8 or 9-12
access: # free or premium
published: # a date, such as 2027-01-31
`;

/** A draft's files, by their path in its folder. The first picture is the cover. */
export function draftFiles(books: Storybook[], pictures: string[]): Map<string, string | Buffer> {
  const files = new Map<string, string | Buffer>();
  files.set('story.yaml', OPEN_FACTS + stringify({ credits: creditsOf(books) }, { lineWidth: 0 }));
  for (const book of books) files.set(`${book.language}.md`, markdownOf(book));

  const [cover, ...pages] = pictures.map((file, page) => ({ picture: pictureName(file, page) }));
  files.set('scenes.yaml', stringify({ cover, pages }));
  for (const [page, file] of pictures.entries()) {
    files.set(join(ILLUSTRATIONS_FOLDER, pictureName(file, page)), readFileSync(file));
  }
  return files;
}

function pictureName(file: string, page: number): string {
  return `${page === 0 ? 'cover' : page}${extname(file).toLowerCase()}`;
}

function markdownOf({ title, pages, language }: Storybook): string {
  const sections = pages.map((rows) => {
    const lines = rows.length > 0 ? reflow(rows, language) : [MISSING_LINE_MARK];
    return [PAGE_MARK, ...lines].join('\n');
  });
  return `${[`# ${title.text}`, ...sections].join('\n\n')}\n`;
}

function creditsOf(books: Storybook[]): string {
  const roles = uniq(books.flatMap(({ credits }) => [...credits.keys()]));
  return [...roles.flatMap((role) => creditsFor(role, books)), SOURCE_CREDIT].join('\n');
}

/** One credit where the languages agree, and otherwise one for each. */
function creditsFor(role: string, books: Storybook[]): string[] {
  const distinct = uniq(books.map(({ credits }) => credits.get(role)?.text));
  if (distinct.length === 1) return [`${role}: ${distinct[0]}`];
  return books.flatMap(({ language, credits }) => {
    const credit = credits.get(role);
    return credit ? `${role} (${nameOf(language)}): ${credit.text}` : [];
  });
}
