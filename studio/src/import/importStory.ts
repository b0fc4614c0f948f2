import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { LANGUAGES } from '@story/core';
import { compact, deburr, difference, kebabCase, sortBy, trimEnd, uniqBy } from 'es-toolkit';
import { counted } from '../counted.ts';
import { storyFolder } from '../library/folders.ts';
import { checkPictureFiles, pictureFilesIn } from '../library/illustrations.ts';
import { LIMITS } from '../library/limits.ts';
import { Problems } from '../library/problems.ts';
import { nameOf } from '../library/wordings.ts';
import { latinSpelling } from '../spelling/latinSpelling.ts';
import { draftFiles } from './draftFiles.ts';
import { readStorybook, type Storybook } from './storybook.ts';

interface StoryImport {
  library: string;
  /** One for each language. */
  files: string[];
  picturesFolder: string;
}

/** Returns the id of the new draft. Throws an error that lists every problem, and writes nothing. */
export async function importStory({
  library,
  files,
  picturesFolder,
}: StoryImport): Promise<string> {
  const problems = new Problems();
  const books = readBooks(files, problems);
  const pictures = pictureFilesIn(picturesFolder).map((name) => join(picturesFolder, name));
  await checkPictureFiles(picturesFolder, problems);
  const [first = null] = books;
  if (first) {
    checkPageCounts(first, books, problems);
    checkOneForEachLanguage(books, problems);
    checkPictureCount(first, pictures.length, picturesFolder, problems);
  }

  const id = idOf(problems.refuseOr(first));
  await writeStory(library, id, draftFiles(books, pictures));
  return id;
}

/** In the app's order of languages, so that an English title gives the id. */
function readBooks(files: string[], problems: Problems): Storybook[] {
  const books = compact(files.map((file) => readStorybook(file, problems)));
  return sortBy(books, [({ language }) => LANGUAGES.indexOf(language)]);
}

function checkPageCounts(first: Storybook, books: Storybook[], problems: Problems): void {
  const expected = first.pages.length;
  for (const { title, language, pages } of books.filter(({ pages }) => pages.length !== expected)) {
    problems.add(
      title.place,
      `The ${nameOf(language)} text has ${counted(pages.length, 'page')}, ` +
        `but the ${nameOf(first.language)} has ${expected}.`,
    );
  }
}

function checkOneForEachLanguage(books: Storybook[], problems: Problems): void {
  const oneOfEach = uniqBy(books, ({ language }) => language);
  for (const { title, language } of difference(books, oneOfEach)) {
    problems.add(title.place, `Another of the files is in ${nameOf(language)} already.`);
  }
}

function checkPictureCount(
  { title, pages }: Storybook,
  count: number,
  folder: string,
  problems: Problems,
): void {
  if (count === pages.length + 1) return;
  problems.add(
    title.place,
    `This needs a cover and ${counted(pages.length, 'more picture')}, ` +
      `but ${folder} has ${count} in all.`,
  );
}

function idOf({ title, language }: Storybook): string {
  const latin = latinSpelling(title.text, language, new Map()) ?? title.text;
  const slug = kebabCase(deburr(latin).replace(/[^a-z\d -]/gi, ''));
  return trimEnd(slug.slice(0, LIMITS.idCharacters), '-') || 'untitled';
}

/** Fills a hidden folder and then renames it, so that the library never holds half a story. */
async function writeStory(
  library: string,
  id: string,
  files: Map<string, string | Buffer>,
): Promise<void> {
  const folder = storyFolder(library, id);
  if (existsSync(folder)) throw new Error(`${folder} exists already, and was left as it is.`);
  const hidden = storyFolder(library, `.${id}`);
  await rm(hidden, { recursive: true, force: true });
  for (const [path, content] of files) {
    await mkdir(dirname(join(hidden, path)), { recursive: true });
    await writeFile(join(hidden, path), content);
  }
  await rename(hidden, folder);
}
