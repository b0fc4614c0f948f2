import type { Channel, Swing } from '@story/core';
import type { SelfMotion } from '../art/drawing.ts';
import type { Gait, Gesture } from './script.ts';

/** What a part does is told by the last word of its name. "whole" is the cast member itself. */
export type Swings = Partial<Record<string, Swing[]>>;

function swing(channel: Channel, by: number, period: number, wave: Swing['wave'] = 'sine'): Swing {
  return { channel, by, period, wave };
}

const SYLLABLE_SECONDS = 0.26;

export const LIVING: Swings = {
  whole: [swing('stretch', 0.011, 3.4)],
  head: [swing('turn', 1.2, 5.3)],
};

export const BLINK = swing('opacity', 1, 4.1, 'blink');
export const CHATTER = swing('opacity', 1, SYLLABLE_SECONDS, 'chatter');
export const WAVE = swing('turn', 18, 0.6);
export const CAMERA_TREMBLE = [swing('x', 5, 0.13), swing('y', 7, 0.19)];

export const GAIT_SWINGS: Partial<Record<Gait, Swings>> = {
  walk: {
    whole: [swing('y', -7, 0.38, 'bounce'), swing('turn', 1.6, 0.76)],
    leg: [swing('turn', 17, 0.76)],
    arm: [swing('turn', -5, 0.76)],
  },
  run: {
    whole: [swing('y', -13, 0.22, 'bounce'), swing('turn', 2, 0.44)],
    leg: [swing('turn', 28, 0.44)],
    arm: [swing('turn', -14, 0.44)],
  },
  fly: { whole: [swing('y', 8, 0.92)], wing: [swing('turn', 24, 0.46)] },
  swim: {
    whole: [swing('y', 7, 1.6), swing('turn', 3, 1.1)],
    leg: [swing('turn', 18, 1.1)],
    tail: [swing('turn', 14, 0.55)],
    fin: [swing('turn', 16, 0.55)],
  },
};

export const GESTURE_SWINGS: Partial<Record<Gesture, Swings>> = {
  talk: { head: [swing('turn', 2.4, 0.83)], jaw: [swing('turn', 15, SYLLABLE_SECONDS, 'bounce')] },
  nod: { head: [swing('turn', 11, 0.55, 'bounce')] },
  shake: { head: [swing('turn', 5, 0.42), swing('x', 5, 0.42)] },
  bounce: { whole: [swing('y', -26, 0.42, 'bounce')] },
  wobble: { whole: [swing('turn', 5, 0.7)] },
  tremble: { whole: [swing('x', 3, 0.12), swing('y', 1.5, 0.17)] },
  pulse: { whole: [swing('size', 0.1, 0.7, 'bounce')] },
};

/** For a drawing with no part named "head". */
export const HEADLESS_SWINGS: Partial<Record<Gesture, Swings>> = {
  ...GESTURE_SWINGS,
  talk: { ...GESTURE_SWINGS.talk, whole: [swing('stretch', 0.04, SYLLABLE_SECONDS, 'bounce')] },
  nod: { whole: [swing('turn', 8, 0.55, 'bounce')] },
  shake: { whole: [swing('x', 8, 0.42)] },
};

/** A part that reaches far from its pivot moves less, or a whole treetop would thrash about. */
export function swingsByItself(motion: SelfMotion, reach: number): Swing[] {
  const degreesFor = (units: number): number => ((units / reach) * 180) / Math.PI;
  switch (motion) {
    case 'sway':
      return [swing('turn', Math.min(4, degreesFor(8)), 3.7)];
    case 'flicker':
      return [
        swing('size', Math.min(0.08, 5 / reach), 0.37),
        swing('turn', Math.min(5, degreesFor(5)), 0.61),
      ];
    case 'twinkle':
      return [swing('opacity', -0.35, 2.3, 'bounce')];
    case 'drift':
      return [swing('x', 12, 8.6), swing('y', 4, 5.9)];
    case 'flap':
      return [swing('turn', Math.min(20, degreesFor(40)), 0.46)];
    case 'pour':
      return [swing('x', -50, 0.18, 'loop'), swing('y', 70, 0.18, 'loop')];
  }
}
