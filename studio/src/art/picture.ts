import sharp, { type Sharp } from 'sharp';
import { composeScene } from './composeScene.ts';
import type { Drawing } from './drawing.ts';
import type { Scene } from './scene.ts';

export interface Picture {
  /** Changes whenever the picture does, and costs far less to work out than the SVG. */
  fingerprint: string;
  toSvg(): string;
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

/** Without a width, the picture keeps its own size. */
export function rasterize(picture: Picture, width?: number): Sharp {
  return sharp(Buffer.from(picture.toSvg())).resize({ width });
}
