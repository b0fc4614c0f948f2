import { z } from 'zod';
import { SPELT_LANGUAGES, wordsToSpell, type Corrections } from '../spelling/latinSpelling.ts';
import { ownOrShared } from './folders.ts';
import { unknown, type Problems } from './problems.ts';
import { isLanguage, nameOf, tidyText } from './wordings.ts';
import { readYamlFile, type Entry } from './yamlFile.ts';

const languagesSchema = z.record(z.string(), z.unknown(), 'Write each language with its words.');
const wordsSchema = z.record(z.string(), z.unknown(), 'Write each word as "word: spelling".');
const spellingSchema = z.string().regex(/^[a-z]+([ '-][a-z]+)*$/i, 'Use the letters a to z.');

export function readSpellings(library: string, problems: Problems): Corrections {
  const root = readYamlFile(ownOrShared(library, 'spellings.yaml'), problems);
  const sections = root?.parse(languagesSchema) ? root.children() : [];
  return new Map(sections.flatMap(readSection));
}

function readSection(section: Entry): [string, string][] {
  const language = section.key;
  if (!isLanguage(language) || !SPELT_LANGUAGES.includes(language)) {
    section.report(unknown('language', language, SPELT_LANGUAGES));
    return [];
  }
  const entries = section.parse(wordsSchema) ? section.children() : [];
  return entries.flatMap((entry) => {
    const [word, ...more] = wordsToSpell(tidyText(entry.key), language);
    if (!word || more.length > 0)
      entry.report(`"${entry.key}" is not one ${nameOf(language)} word.`);
    const spelling = entry.parse(spellingSchema);
    return word && spelling ? [[word, spelling]] : [];
  });
}
