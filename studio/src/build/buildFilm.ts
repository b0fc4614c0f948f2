import { filmFolderOf, type FilmPage } from '@story/core';
import { clamp } from 'es-toolkit';
import type { Drawing } from '../art/drawing.ts';
import type { Scissors } from '../film/cutOut.ts';
import { cutFilmPage } from '../film/filmPage.ts';
import { roleOf } from '../film/role.ts';
import type { FilmScript } from '../film/script.ts';
import type { StoryBuild } from './buildQuiz.ts';

/** Pixels for each unit of the stage. The eye is on the faces, so the rest may be softer. */
const DENSITIES = { puppet: 1.5, prop: 1.2, backdrop: 1 };
const MAX_DENSITY = 2;

export function buildFilmPages({ story, media }: StoryBuild): Promise<FilmPage[]> {
  const sizes = largestSizes(story.filmScripts);
  const scissors: Scissors = (scrap, { kind, drawing }) => {
    const density = clamp(DENSITIES[kind] * (sizes.get(drawing) ?? 1), 1, MAX_DENSITY);
    return media.addScrap(filmFolderOf(story.id), scrap, density);
  };
  return Promise.all(story.filmScripts.map((script) => cutFilmPage(script, scissors)));
}

/** A drawing is cut as finely as its largest appearance needs, so that all pages share its pieces. */
function largestSizes(scripts: FilmScript[]): Map<Drawing, number> {
  const sizes = new Map<Drawing, number>();
  for (const script of scripts) {
    for (const member of script.scene.cast) {
      const { start, cues } = roleOf(script, member.name, member);
      const onPage = [start.size, ...cues.map(({ after }) => after.size)];
      sizes.set(member.drawing, Math.max(sizes.get(member.drawing) ?? 0, ...onPage));
    }
  }
  return sizes;
}
