export const LANGUAGES = ['en', 'hi', 'ta', 'kn', 'fr', 'es', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A value for each language that a story has. */
export type Localized<Value> = Partial<Record<Language, Value>>;

export interface LanguagePair {
  primary: Language;
  second: Language | null;
}

export function languagesOf({ primary, second }: LanguagePair): Language[] {
  return second ? [primary, second] : [primary];
}

/** The part of a child's pair that a story can offer, or else the story's first language. */
export function pairWithin(wanted: LanguagePair, available: readonly Language[]): LanguagePair {
  const [primary, second] = languagesOf(wanted).filter((language) => available.includes(language));
  return { primary: primary ?? available[0] ?? wanted.primary, second: second ?? null };
}
