export const THEMES = [
  'bedtime',
  'moral',
  'fairy-tale',
  'indian-mythology',
  'healthy-habits',
  'adventure',
  'fantasy',
  'festival',
] as const;

export type Theme = (typeof THEMES)[number];
