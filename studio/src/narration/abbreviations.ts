import type { Language } from '@story/core';

/**
 * How each is read aloud. A full stop that is listed here does not end the sentence,
 * so "etc" and "usw", which mostly do end it, are listed without theirs.
 */
export const ABBREVIATIONS: Record<Language, Record<string, string>> = {
  en: {
    'Dr.': 'Doctor',
    'Mr.': 'Mister',
    'Mrs.': 'Missus',
    'Ms.': 'Miz',
    'Mt.': 'Mount',
    'Prof.': 'Professor',
    'St.': 'Saint',
    'e.g.': 'for example',
    'i.e.': 'that is',
    etc: 'et cetera',
  },
  hi: { 'डॉ.': 'डॉक्टर', 'डा.': 'डाक्टर', 'पं.': 'पंडित', 'रु.': 'रुपये', '₹': 'रुपये' },
  ta: { 'திரு.': 'திரு', 'திருமதி.': 'திருமதி', 'ரூ.': 'ரூபாய்', '₹': 'ரூபாய்' },
  kn: { 'ಡಾ.': 'ಡಾಕ್ಟರ್', 'ಪ್ರೊ.': 'ಪ್ರೊಫೆಸರ್', 'ರೂ.': 'ರೂಪಾಯಿ', '₹': 'ರೂಪಾಯಿ' },
  fr: {
    'Dr.': 'docteur',
    'M.': 'monsieur',
    'MM.': 'messieurs',
    'Mme.': 'madame',
    'p. ex.': 'par exemple',
  },
  es: {
    'Dr.': 'doctor',
    'Dra.': 'doctora',
    'EE. UU.': 'Estados Unidos',
    'Sr.': 'señor',
    'Sra.': 'señora',
    'Srta.': 'señorita',
    'Ud.': 'usted',
    'Uds.': 'ustedes',
    'p. ej.': 'por ejemplo',
  },
  de: {
    'Dr.': 'Doktor',
    'Nr.': 'Nummer',
    'Prof.': 'Professor',
    'St.': 'Sankt',
    'bzw.': 'beziehungsweise',
    'ca.': 'zirka',
    'd. h.': 'das heißt',
    'z. B.': 'zum Beispiel',
    usw: 'und so weiter',
  },
};
