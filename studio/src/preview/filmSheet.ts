import type { FilmPage } from '@story/core';
import { viewAt, type Size } from '@story/core/magic';
import { chunk, range } from 'es-toolkit';
import type { FilmScript } from '../film/script.ts';
import { pictureOfView, sketchFilmPage } from './filmFrames.ts';
import type { Tile } from './sheet.ts';

/** About as long as a line takes. It decides only where each swing is caught. */
const LINE_SECONDS = 5.7;

interface Strip {
  frame: Size;
  framesPerLine: number;
}

const OVERVIEW: Strip = { frame: { width: 240, height: 180 }, framesPerLine: 3 };
const DETAIL: Strip = { frame: { width: 376, height: 282 }, framesPerLine: 10 };
const UPRIGHT: Strip = { frame: { width: 182, height: 214 }, framesPerLine: 5 };
const DETAIL_COLUMNS = 5;

/** One row: the page's first frame and a few of each line. */
export async function overviewOf(script: FilmScript, pageNumber: string): Promise<Tile[]> {
  const sketch = await sketchFilmPage(script);
  const first = { ...tileAt(sketch, 0, OVERVIEW.frame), caption: `page ${pageNumber}` };
  return [first, ...tilesOf(sketch, OVERVIEW)];
}

/** Many frames of each line, and then what an upright phone shows. */
export async function detailsOf(script: FilmScript): Promise<Tile[][]> {
  const sketch = await sketchFilmPage(script);
  return [
    ...chunk(tilesOf(sketch, DETAIL), DETAIL_COLUMNS),
    ...chunk(tilesOf(sketch, UPRIGHT), 2 * DETAIL_COLUMNS),
  ];
}

function tilesOf(sketch: FilmPage, { frame, framesPerLine }: Strip): Tile[] {
  const count = sketch.lineCount * framesPerLine;
  return range(1, count + 1).map((index) => tileAt(sketch, index / framesPerLine, frame));
}

function tileAt(sketch: FilmPage, lines: number, size: Size): Tile {
  const moment = { acted: lines, told: lines, seconds: lines * LINE_SECONDS };
  const line = Math.ceil(lines);
  const caption = `line ${line}, ${Math.round((lines - line + 1) * 100)}%`;
  return { caption, size, picture: pictureOfView(sketch, moment, viewAt(sketch, moment, size)) };
}
