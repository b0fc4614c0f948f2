import {
  OPEN_MEDIA_FOLDER,
  type Language,
  type Line,
  type MediaPath,
  type Page,
  type Story,
  type StorySummary,
} from '@story/core';
import { omit, sumBy } from 'es-toolkit';
import type { Picture } from '../art/picture.ts';
import type { Library } from '../library/readLibrary.ts';
import type { StorySource } from '../library/story.ts';
import { hashOf } from '../hash.ts';
import type { Wording } from '../library/wordings.ts';
import { latinSpelling } from '../spelling/latinSpelling.ts';
import { buildFilmPages } from './buildFilm.ts';
import { buildQuiz, type StoryBuild } from './buildQuiz.ts';
import { createMediaSet } from './mediaSet.ts';

const PAGE_WIDTH = 1200;
const COVER_WIDTH = 800;

export interface BuiltStory {
  story: Story;
  /** Each picture and clip that the story names, and where its file is. */
  media: [MediaPath, string][];
}

/** Turns a checked story into what the API serves. */
export async function buildStory(
  source: StorySource,
  { pictures, spellings, clips }: Library,
): Promise<BuiltStory> {
  const media = createMediaSet(clips);
  const story = await buildParts({ story: source, pictures, spellings, media });
  return { story, media: [...media.files] };
}

async function buildParts(build: StoryBuild): Promise<Story> {
  const { id, scenes } = build.story;
  const [pages, filmPages] = await Promise.all([
    Promise.all(scenes.map((scene, index) => buildPage(scene, index, build))),
    buildFilmPages(build),
  ]);
  const quizzes = {
    '3-5': await buildQuiz('3-5', build),
    '6-8': await buildQuiz('6-8', build),
    '9-12': await buildQuiz('9-12', build),
  };
  const summary = await buildSummary(pages, build);
  const revision = hashOf(JSON.stringify([summary, pages, quizzes, filmPages]));
  return {
    summary: { ...summary, revision },
    content: { id, revision, pages, quizzes },
    film: summary.hasMagic ? { id, revision, pages: filmPages } : null,
  };
}

async function buildPage(scene: Picture, index: number, build: StoryBuild): Promise<Page> {
  const { story, media } = build;
  const lines: Page['lines'] = {};
  for (const { language, pages } of story.texts) {
    lines[language] = pages[index]?.lines.map((line) => line && buildLine(story.id, line, build));
  }
  return { picture: await media.addPicture(story.id, scene, PAGE_WIDTH), lines };
}

function buildLine(folder: string, wording: Wording, { media, spellings }: StoryBuild): Line {
  const line = media.addLine(folder, wording);
  const latin = latinSpelling(wording.text, wording.language, spellings);
  return latin === undefined ? line : { ...line, latin };
}

function buildTitle(build: StoryBuild): StorySummary['title'] {
  const titles: StorySummary['title'] = {};
  for (const { language, title } of build.story.texts) {
    titles[language] = omit(buildLine(OPEN_MEDIA_FOLDER, title, build), ['durationMs', 'words']);
  }
  return titles;
}

async function buildSummary(
  pages: Page[],
  build: StoryBuild,
): Promise<Omit<StorySummary, 'revision'>> {
  const { id, facts, texts, cover, filmScripts } = build.story;
  const languages = texts.map(({ language }) => language);
  return {
    id,
    title: buildTitle(build),
    cover: await build.media.addPicture(OPEN_MEDIA_FOLDER, cover, COVER_WIDTH),
    theme: facts.theme,
    ageBand: facts.ages,
    isFree: facts.access === 'free',
    hasMagic: filmScripts.length > 0,
    languages,
    pageCount: pages.length,
    durationMs: Object.fromEntries(
      languages.map((language) => [language, durationOf(pages, language)]),
    ),
    publishedOn: facts.published,
    credits: facts.credits,
  };
}

function durationOf(pages: Page[], language: Language): number {
  const lines = pages.flatMap((page) => page.lines[language] ?? []);
  return sumBy(lines, (line) => line?.durationMs ?? 0);
}
