export const AVATARS = [
  'elephant',
  'tiger',
  'peacock',
  'fox',
  'monkey',
  'owl',
  'rabbit',
  'turtle',
] as const;

export type Avatar = (typeof AVATARS)[number];
