import './pluralRules.ts';

import { LANGUAGES } from '@story/core';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { common } from './words/common.ts';
import { failures } from './words/failures.ts';
import { home } from './words/home.ts';
import { journey } from './words/journey.ts';
import { library } from './words/library.ts';
import { parents } from './words/parents.ts';
import { player } from './words/player.ts';
import { profiles } from './words/profiles.ts';
import { quiz } from './words/quiz.ts';
import { signIn } from './words/signIn.ts';
import { story } from './words/story.ts';
import { themes } from './words/themes.ts';

export const AREAS = {
  common,
  failures,
  home,
  journey,
  library,
  parents,
  player,
  profiles,
  quiz,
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
