import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

export const DAY = {
  ground: '#FFF3DC',
  card: '#FFFDF7',
  edge: '#E8CFA0',
  ink: '#2A1830',
  softInk: '#6B5260',
  secondInk: '#0B6B60',
  sky: '#2E2266',
  skyCard: '#4A3C8C',
  skyEdge: '#1C1445',
  onSky: '#FFF3DC',
  lamp: '#FFC24B',
  lampEdge: '#D9801F',
  onLamp: '#2A1830',
  glow: '#FFE7B3',
  right: '#1B6B3A',
  rightCard: '#D5F2D0',
  wrong: '#B02045',
  wrongCard: '#FFE0E0',
};

export type Colors = typeof DAY;
export type ColorName = keyof Colors;

export const NIGHT: Colors = {
  ground: '#171B4D',
  card: '#262A66',
  edge: '#0E1136',
  ink: '#FBE8C4',
  softInk: '#C4BCD9',
  secondInk: '#8FDCCB',
  sky: '#0E1136',
  skyCard: '#2B3078',
  skyEdge: '#070920',
  onSky: '#FBE8C4',
  lamp: '#E9B45A',
  lampEdge: '#A8682A',
  onLamp: '#2A1830',
  glow: '#3B3878',
  right: '#A5E8B0',
  rightCard: '#1C4A48',
  wrong: '#FFB0B8',
  wrongCard: '#57284F',
};

/** Dim and warm, with no blue in it. */
export const BEDTIME: Colors = {
  ground: '#24140F',
  card: '#3A2219',
  edge: '#140A07',
  ink: '#FFE2B8',
  softInk: '#E6C3A0',
  secondInk: '#FFC37A',
  sky: '#140A07',
  skyCard: '#3A2219',
  skyEdge: '#0A0503',
  onSky: '#FFE2B8',
  lamp: '#F0AC50',
  lampEdge: '#A8682A',
  onLamp: '#1A0C06',
  glow: '#4E2E1C',
  right: '#D0E6A0',
  rightCard: '#33361A',
  wrong: '#FFC0AC',
  wrongCard: '#55231C',
};

/** Captions over a film, which need no lamplight behind them. */
export const CINEMA: Colors = { ...NIGHT, glow: 'transparent' };
export const BEDTIME_CINEMA: Colors = { ...BEDTIME, glow: 'transparent' };

/** Lies over every screen at bedtime, so that the pictures dim too. */
export const BEDTIME_VEIL = { backgroundColor: '#2A1000', opacity: 0.22 };

export const SCRIM = 'rgba(14, 10, 40, 0.78)';
export const CONFETTI_COLORS = ['#E8406A', '#F9802B', '#FFC24B', '#16A08F', '#FFF3DC'];

export const SPACE = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24, huge: 32 };
export const RADIUS = { small: 6, medium: 16, large: 24, round: 999 };

export const SMALLEST_TARGET = 48;

/** On a tablet, forms and running text stop at this width. */
export const READABLE_WIDTH = 600;

/** Overrides the phone's choice between day and night. */
export const PaletteContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const byPhone = useColorScheme() === 'dark' ? NIGHT : DAY;
  return useContext(PaletteContext) ?? byPhone;
}
