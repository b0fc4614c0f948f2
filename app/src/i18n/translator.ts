import './pluralRules.ts';

import { LANGUAGES } from '@story/core';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { bedtime } from './words/bedtime.ts';
import { common } from './words/common.ts';
import { downloads } from './words/downloads.ts';
import { failures } from './words/failures.ts';
import { home } from './words/home.ts';
import { journey } from './words/journey.ts';
import { legal } from './words/legal.ts';
import { library } from './words/library.ts';
import { myWords } from './words/myWords.ts';
import { notifications } from './words/notifications.ts';
import { parents } from './words/parents.ts';
import { paywall } from './words/paywall.ts';
import { pin } from './words/pin.ts';
import { player } from './words/player.ts';
import { profiles } from './words/profiles.ts';
import { progress } from './words/progress.ts';
import { quiz } from './words/quiz.ts';
import { recorder } from './words/recorder.ts';
import { rules } from './words/rules.ts';
import { signIn } from './words/signIn.ts';
import { story } from './words/story.ts';
import { themes } from './words/themes.ts';

export const AREAS = {
  bedtime,
  common,
  downloads,
  failures,
  home,
  journey,
  legal,
  library,
  myWords,
  notifications,
  parents,
  paywall,
  pin,
  player,
  profiles,
  progress,
  quiz,
  recorder,
  rules,
  signIn,
  story,
  themes,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}

export const translator = createInstance();

void translator.init({
  lng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { translation: mapValues(AREAS, (area) => area[language]) },
    ]),
  ),
  // React Native draws text as text, so a name needs no HTML escaping.
  interpolation: { escapeValue: false },
});
