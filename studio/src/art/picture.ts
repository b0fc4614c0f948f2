import { readFileSync } from 'node:fs';
import { STAGE } from '@story/core/magic';
import sharp, { type Sharp } from 'sharp';
import { hashOf } from '../hash.ts';
import { composeScene } from './composeScene.ts';
import type { Drawing } from './drawing.ts';
import type { Scene } from './scene.ts';

export type Picture = Drawn | Illustration;

interface Drawn {
  /** Changes whenever the picture does, and costs far less to work out than the SVG. */
  fingerprint: string;
  toSvg(): string;
}

/** An illustrator's file, of any shape. */
export interface Illustration {
  fingerprint: string;
  file: string;
  /** Whether it stays whole inside the stage, or is cropped to cover it. */
  fit: 'inside' | 'cover';
}

export function pictureOfFile(file: string, fit: Illustration['fit']): Picture {
  return { fingerprint: `${hashOf(readFileSync(file))} ${fit}`, file, fit };
}

export function pictureOfDrawing(drawing: Drawing): Picture {
  return { fingerprint: drawing.sourceHash, toSvg: () => drawing.source };
}

export function pictureOfScene(scene: Scene): Picture {
  const figures = [scene.backdrop, ...scene.cast].map((figure) => ({
    ...figure,
    drawing: figure.drawing.sourceHash,
  }));
  return { fingerprint: JSON.stringify([scene.camera, figures]), toSvg: () => composeScene(scene) };
}

/** Without a width, a drawing keeps its own size and an illustration takes the stage's. */
export function rasterize(picture: Picture, width?: number): Sharp {
  if ('file' in picture) return fitToStage(picture, width ?? STAGE.width);
  return sharp(Buffer.from(picture.toSvg())).resize({ width });
}

function fitToStage({ file, fit }: Illustration, width: number): Sharp {
  const height = Math.round((width * STAGE.height) / STAGE.width);
  // Illustrators draw for paper: black lines on nothing would vanish on a dark screen.
  return sharp(file).autoOrient().flatten({ background: 'white' }).resize({ width, height, fit });
}
