import type { Drawing, Pose } from './drawing.ts';

export const STAGE = { width: 1200, height: 900 };

type Point = [x: number, y: number];

export interface Figure extends Pose {
  drawing: Drawing;
}

export interface CastMember extends Figure {
  at: Point;
  size: number;
  flip: boolean;
  tilt: number;
}

export interface Scene {
  backdrop: Figure;
  camera: { at: Point; zoom: number };
  /** Back to front. */
  cast: CastMember[];
}
