// Hermes has no Intl.PluralRules. Ask this one only for these seven codes: for "en-GB" it would
// need Intl.Locale, which Hermes lacks too.
import '@formatjs/intl-pluralrules/polyfill-force.js';

import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/kn.js';
import '@formatjs/intl-pluralrules/locale-data/ta.js';
