import { filmFolderOf, type FilmPage } from '@story/core';
import { clamp } from 'es-toolkit';
import type { Drawing } from '../art/drawing.ts';
import type { Scissors } from '../film/cutOut.ts';
import { cutFilmPage } from '../film/filmPage.ts';
import { roleOf } from '../film/role.ts';
import type { Script } from '../film/script.ts';
import type { StoryBuild } from './buildQuiz.ts';

// Pixels for each unit of a drawing. The eye is on the cast, so a backdrop may be softer.
const BACKDROP_DENSITY = 1.1;
const CAST_DENSITY = { atSizeOne: 1.6, step: 0.5, least: 1, most: 4 };

export function buildFilmPages({ story, media }: StoryBuild): Promise<FilmPage[]> {
  const densities = castDensities(story.filmScripts);
  const scissors: Scissors = (scrap, { drawing }) =>
    media.addScrap(filmFolderOf(story.id), scrap, densities.get(drawing) ?? BACKDROP_DENSITY);
  return Promise.all(story.filmScripts.map((script) => cutFilmPage(script, scissors)));
}

/** A drawing is cut as finely as its largest appearance needs, so that all pages share its pieces. */
function castDensities(scripts: Script[]): Map<Drawing, number> {
  const { atSizeOne, step, least, most } = CAST_DENSITY;
  const densities = new Map<Drawing, number>();
  for (const script of scripts) {
    for (const member of script.scene.cast) {
      const { start, cues } = roleOf(script, member.name, member);
      const size = Math.max(start.size, ...cues.map(({ after }) => after.size));
      const density = clamp(Math.round((size * atSizeOne) / step) * step, least, most);
      densities.set(member.drawing, Math.max(density, densities.get(member.drawing) ?? least));
    }
  }
  return densities;
}
