/** docs/adding-a-story.md states these. */
export const LIMITS = {
  /** Leaves room for the band in a quiz's id. */
  idCharacters: 70,
  pages: 60,
  /** In each language. */
  lines: 500,
  /** Of whatever is one clip. A voice cannot say much more in one go. */
  characters: 250,
  questionsInBand: 30,
  creditCharacters: 1000,
  textFileKilobytes: 512,
  repeatsOfAnchor: 100,
  pictureMegabytes: 20,
  pictureMegapixels: 50,
} as const;
