import { basename } from 'node:path';
import { OPEN_MEDIA_FOLDER } from '@story/core';
import { slugSchema } from '@story/core/schemas';
import { compact } from 'es-toolkit';
import type { Picture } from '../art/picture.ts';
import { counted } from '../counted.ts';
import type { FilmScript } from '../film/script.ts';
import type { Art } from './art.ts';
import { factsFile, readFacts, type Facts } from './facts.ts';
import { LIMITS } from './limits.ts';
import { unknown, type Problems } from './problems.ts';
import type { QuestionSource } from './quiz.ts';
import { readScenes, type Scenes } from './scenes.ts';
import type { StoryText } from './storyText.ts';
import type { StoryWords } from './storyWords.ts';

const storyIdSchema = slugSchema
  .max(LIMITS.idCharacters, `Use at most ${LIMITS.idCharacters} characters.`)
  .refine(
    (id) => id !== OPEN_MEDIA_FOLDER,
    'It is reserved for the media that everyone may fetch.',
  );

export interface StorySource extends StoryWords {
  id: string;
  facts: Facts;
  cover: Picture;
  scenes: Picture[];
  /** One for each page, or none in a story without Magic Mode. */
  filmScripts: FilmScript[];
}

/** Reads the rest of a story, and checks that it fits the story's words. */
export function completeStory(
  words: StoryWords,
  { art, pictureIds }: { art: Art; pictureIds: string[] },
  problems: Problems,
): StorySource | null {
  const { folder } = words.script;
  const id = readId(folder, problems);
  const facts = readFacts(folder, problems);
  const scenes = readScenes(folder, art, problems);
  checkPageCounts(words.texts, scenes, problems);
  checkPictureAnswers(words.questions, pictureIds, problems);
  if (scenes) checkFilmLines(words.texts[0], scenes, problems);
  if (!facts || !scenes?.cover) return null;
  const pages = compact(scenes.pages);
  const pictures = pages.map(({ picture }) => picture);
  const filmScripts = compact(pages.map(({ script }) => script));
  return { ...words, id, facts, cover: scenes.cover, scenes: pictures, filmScripts };
}

function readId(folder: string, problems: Problems): string {
  const id = basename(folder);
  for (const { message } of storyIdSchema.safeParse(id).error?.issues ?? []) {
    problems.add({ file: factsFile(folder), line: 1 }, `Rename the folder "${id}". ${message}`);
  }
  return id;
}

function checkPageCounts(texts: StoryText[], scenes: Scenes | null, problems: Problems): void {
  const [first, ...translations] = texts;
  if (!first) return;
  const expected = first.pages.length;
  const others = translations.map(({ title, pages }) => ({
    place: title.place,
    count: pages.length,
  }));
  if (scenes) others.push({ place: scenes.pagesPlace, count: scenes.pages.length });
  for (const { place, count } of others.filter(({ count }) => count !== expected)) {
    problems.add(
      place,
      `This has ${counted(count, 'page')}, but ${first.language}.md has ${expected}.`,
    );
  }
}

function checkFilmLines(text: StoryText | undefined, { pages }: Scenes, problems: Problems): void {
  if (!text || !pages.some((page) => page?.script)) return;
  for (const [index, page] of pages.entries()) {
    const told = text.pages[index]?.lines.length;
    const acted = page?.script?.lines.length ?? 0;
    if (!page || !told || acted === told) continue;
    problems.add(
      page.scriptPlace,
      'file' in page.picture
        ? 'A picture file cannot be filmed. Use a scene here, or remove every film.'
        : `This page's film has ${counted(acted, 'line')}, but ${text.language}.md has ${told}.`,
    );
  }
}

function checkPictureAnswers(questions: QuestionSource[], ids: string[], problems: Problems): void {
  for (const answer of questions.flatMap(({ answers }) => answers)) {
    if (answer.kind === 'picture' && !ids.includes(answer.pictureId)) {
      problems.add(answer.place, unknown('picture', answer.pictureId, ids));
    }
  }
}
