import { hash } from 'node:crypto';
import type { Language, StorySummary } from '@story/core';
import type { PushMessage } from './sender.ts';

const TITLES: Record<Language, (ages: string) => string> = {
  en: (ages) => `A new story for ages ${ages}`,
  hi: (ages) => `${ages} साल के बच्चों के लिए नई कहानी`,
  ta: (ages) => `${ages} வயதினருக்குப் புதிய கதை`,
  kn: (ages) => `${ages} ವರ್ಷದ ಮಕ್ಕಳಿಗೆ ಹೊಸ ಕಥೆ`,
  fr: (ages) => `Une nouvelle histoire pour les ${ages} ans`,
  es: (ages) => `Un cuento nuevo para ${ages} años`,
  de: (ages) => `Eine neue Geschichte für ${ages} Jahre`,
};

export function announcementOf(
  { id, ageBand, title }: StorySummary,
  language: Language,
): PushMessage {
  const storyTitle = title[language] ?? title.en ?? Object.values(title)[0];
  return {
    title: TITLES[language](ageBand.replace('-', '–')),
    body: storyTitle?.text ?? '',
    // APNs allows 64 bytes, and a story's id can be longer.
    collapseId: hash('sha256', id, 'base64url'),
    data: { storyId: id, ageBand },
  };
}
