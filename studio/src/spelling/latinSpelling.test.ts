import assert from 'node:assert/strict';
import { test } from 'node:test';
import { latinSpelling } from './latinSpelling.ts';

const CASES = [
  ['Hindi drops a final "a"', 'hi', 'कमल घर', 'Kamal ghar'],
  ['Hindi keeps a final "a" that it cannot do without', 'hi', 'न मित्र', 'Na mitra'],
  ['Hindi drops a middle "a", from the end', 'hi', 'करना समझना समझा', 'Karna samajhna samjha'],
  ['Hindi nasals become n or m', 'hi', 'में हूँ नहीं लंबा', 'Mein hoon nahin lamba'],
  ['Hindi nuktas are heard', 'hi', 'लड़की ज़्यादा फ़ौरन', 'Ladki zyaada fauran'],
  ['Hindi vowels are joined by y', 'hi', 'गए गई लिए', 'Gaye gayi liye'],
  ['a Tamil stop is voiced inside a word', 'ta', 'காகம் தம்பி அது', 'Kaagam thambi adhu'],
  ['a doubled Tamil stop stays hard', 'ta', 'பச்சை பாட்டி அக்கா', 'Pachai paatti akkaa'],
  ['Tamil clusters are spelt as heard', 'ta', 'நன்றி காற்று பஞ்சு', 'Nandri kaatru panju'],
  ['Tamil ழ is zh', 'ta', 'வழி', 'Vazhi'],
  ['a final Tamil ய் is i', 'ta', 'நாய்', 'Naai'],
  ['a Tamil linking stop is left out', 'ta', 'வாயைத் திற', 'Vaayai thira'],
  ['a final Tamil stop that links to nothing stays', 'ta', 'டொக்', 'Tok'],
  ['Kannada keeps every vowel', 'kn', 'ಕಾಗೆ ಮರ', 'Kaage mara'],
  ['a Kannada nasal suits the next letter', 'kn', 'ಒಂದು ತುಂಬ ಸಿಂಹ', 'Ondu tumba simha'],
  ['Kannada nuktas are heard', 'kn', 'ಕಾಫ಼ಿ ಡಜ಼ನ್', 'Kaafi dazan'],
  ['a joiner does not split a word', 'kn', 'ಬಸ್\u200cನಲ್ಲಿ', 'Basnalli'],
  ['each sentence starts with a capital', 'hi', 'चलो। “कौन? तुम।” हम', 'Chalo. “Kaun? Tum.” Ham'],
  ['a bar ends a Hindi sentence', 'hi', 'आओ | बैठो|', 'Aao. Baitho.'],
  ['a sentence goes on after a quoted cry', 'hi', '“पानी!” उसने कहा।', '“Paani!” usne kaha.'],
  ['a reply starts a sentence', 'hi', '“पानी!” “लो।”', '“Paani!” “Lo.”'],
  ['a Latin word stays as it is', 'hi', 'iPad पर खेल', 'iPad par khel'],
  ['numbers are written in Latin digits', 'hi', '3 या ४', '3 ya 4'],
  ['a language in the Latin script gets no spelling', 'de', 'Die Krähe', undefined],
];

for (const [behaviour, language, text, expected] of CASES) {
  test(behaviour, () => {
    assert.equal(latinSpelling(text.normalize('NFC'), language, new Map()), expected);
  });
}

test('a correction replaces a whole word only', () => {
  assert.equal(latinSpelling('वह वहाँ', 'hi', new Map([['वह', 'woh']])), 'Woh vahaan');
});
