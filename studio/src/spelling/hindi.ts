import { lettersOf, PLAIN_LETTERS, rewrite, VOWEL, type Rule } from './rules.ts';

const CONSONANT = '(?:[kgcjṭḍtdpb]h?|[ṅñṇnmyrlvśṣshzf])';

// Sanscript knows a dotted letter only as one code point, which Unicode's normal forms take apart.
const NUKTAS: Rule[] = [
  [/ज\u093c/g, '\u095b'], // z
  [/फ\u093c/g, '\u095e'], // f
  [/\u093c/g, ''], // The others are typed like their plain letters: ladki, khush.
];

const SOUNDS: Rule[] = [
  [/r\u0325/g, 'ri'], // kripa
  [/m\u0310/g, 'ṁ'], // Both nasal signs sound alike.
  [/jñ/g, 'gy'], // gyaan
];

/** Silent in "kamal", but needed to say "na" and "mitra". */
const FINAL_SCHWA = new RegExp(`(?<=${VOWEL}.*${CONSONANT})(?<!${CONSONANT}[yrvṇ])a$`);

/** The last "a" that has one consonant and then a vowel on either side of it. */
const MEDIAL_SCHWA = new RegExp(`^(.*${VOWEL}ṁ?${CONSONANT})a(?=${CONSONANT}${VOWEL})`);

const HABITS: Rule[] = [
  [new RegExp(`ah(?=${CONSONANT})`, 'g'), 'eh'], // pehle
  [/(?<=[aāiō])ē/g, 'yē'], // gaye, liye
  [/(?<=a)ī/g, 'yī'], // gayi
  [/ēṁ$/, 'ein'], // mein
  [/īṁ$/, 'in'], // nahin
  [/ṁ(?=n)/g, ''], // maine
  [/ṁ(?=p(?!h)|[bm])/g, 'm'], // lamba
  [/ṁ/g, 'n'], // hoon
  [/(?<=.)ā$/, 'a'], // karna
  [/ī$/, 'i'], // paani
  [/ū$/, 'u'], // bhaalu
];

export function spellHindi(word: string): string {
  const sounds = rewrite(lettersOf(rewrite(word, NUKTAS), 'devanagari'), SOUNDS);
  const spoken = dropMedialSchwas(sounds.replace(FINAL_SCHWA, ''));
  return rewrite(spoken, [...HABITS, ...PLAIN_LETTERS]);
}

/** From the end backwards, which makes समझना "samajhna" and not "samjhana". */
function dropMedialSchwas(sounds: string): string {
  const shorter = sounds.replace(MEDIAL_SCHWA, '$1');
  return shorter === sounds ? sounds : dropMedialSchwas(shorter);
}
