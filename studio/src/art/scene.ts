import type { Drawing, Pose } from './drawing.ts';

/** The layers of a backdrop that lie in front of the cast. */
export const FRONT_LAYERS = ['glow', 'foreground'];

export type Point = [x: number, y: number];

export interface Figure extends Pose {
  drawing: Drawing;
}

export interface CastMember extends Figure {
  name: string;
  kind: 'puppet' | 'prop';
  at: Point;
  size: number;
  flip: boolean;
  tilt: number;
  /** Left out of the still picture, to appear in the film. */
  hidden: boolean;
  /** Whom it moves with in the film. */
  carrier?: { name: string; part?: string };
}

export interface Scene {
  backdrop: Figure;
  camera: { at: Point; zoom: number };
  /** Back to front. */
  cast: CastMember[];
}
