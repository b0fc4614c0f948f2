import {
  OPEN_MEDIA_FOLDER,
  type Language,
  type Line,
  type Page,
  type Story,
  type StorySummary,
} from '@story/core';
import { mapAsync, omit, sumBy } from 'es-toolkit';
import type { Picture } from '../art/picture.ts';
import type { Library } from '../library/readLibrary.ts';
import type { OnProgress } from '../progress.ts';
import { hashOf } from '../hash.ts';
import type { Wording } from '../library/wordings.ts';
import { latinSpelling } from '../spelling/latinSpelling.ts';
import { buildFilmPages } from './buildFilm.ts';
import { buildQuiz, type StoryBuild } from './buildQuiz.ts';
import type { MediaSet } from './mediaSet.ts';

const PAGE_WIDTH = 1200;
const COVER_WIDTH = 800;

/** One story's drawings are taken apart while another's are encoded on the other cores. */
const STORIES_AT_ONCE = 2;

/** Turns checked stories into what the API serves, and adds their files to the media set. */
export async function buildStories(
  { stories, pictures, spellings }: Library,
  media: MediaSet,
  onProgress: OnProgress,
): Promise<Story[]> {
  let done = 0;
  return mapAsync(
    stories,
    async (story) => {
      const built = await buildStory({ story, pictures, spellings, media });
      done += 1;
      onProgress({ label: 'Building stories', done, total: stories.length });
      return built;
    },
    { concurrency: STORIES_AT_ONCE },
  );
}

async function buildStory(build: StoryBuild): Promise<Story> {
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
