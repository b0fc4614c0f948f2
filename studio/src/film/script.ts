import type { Pose } from '../art/drawing.ts';
import type { Point, Scene } from '../art/scene.ts';

export const GAITS = ['move', 'walk', 'run', 'hop', 'jump', 'fly', 'swim', 'fall'] as const;
export type Gait = (typeof GAITS)[number];

export const GESTURES = [
  'talk',
  'nod',
  'shake',
  'bounce',
  'wobble',
  'tremble',
  'pulse',
  'spin',
] as const;
export type Gesture = (typeof GESTURES)[number];

/** These two take actions as the cast does. */
export const CAMERA = 'camera';
export const BACKDROP = 'backdrop';

/** What stays different afterwards. */
export interface Change extends Partial<Pose> {
  at?: Point;
  size?: number;
  tilt?: number;
  flip?: boolean;
  hidden?: boolean;
  zoom?: number;
}

/** All that one actor does in one beat. */
export interface Action {
  /** Goes back to the still picture's place and pose, before `change` applies. */
  settles: boolean;
  change: Change;
  /** Appears and vanishes again. */
  isGlimpse: boolean;
  gait: Gait;
  gestures: Gesture[];
  wavedParts: string[];
}

export interface Beat {
  /** Compared with the other beats of its line. */
  length: number;
  actions: Map<string, Action>;
}

/** What happens on one page. */
export interface FilmScript {
  scene: Scene;
  /** How the first frame differs from the still picture. */
  start: Map<string, Change>;
  lines: Beat[][];
}
