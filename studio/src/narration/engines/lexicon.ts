/** Words that eSpeak gets wrong, in IPA. It would say "Ganesha" as "gain-sha". */
const LEXICONS: Record<string, Record<string, string>> = {
  en: {
    akbar: 'ˈʌkbɑːɹ',
    angada: 'ˈʌŋɡədə',
    annick: 'ɑːnˈiːk',
    appu: 'ˈʌpuː',
    ayodhya: 'əjˈoʊdjə',
    birbal: 'bˈɪɹbʌl',
    bremen: 'bɹˈeɪmən',
    deepavali: 'diːpˈɑːvəli',
    dolma: 'dˈoʊlmə',
    emil: 'ˈeɪmiːl',
    farhan: 'fɑːɹhˈɑːn',
    ganesha: 'ɡənˈeɪʃə',
    hanuman: 'hˈʌnʊmˌɑːn',
    kailash: 'kaɪlˈɑːʃ',
    kartikeya: 'kˌɑːɹtɪkˈeɪə',
    kashi: 'kˈɑːʃi',
    kavya: 'kˈɑːvjə',
    lakshmi: 'lˈʌkʃmi',
    lanka: 'lˈʌŋkə',
    madho: 'mˈɑːdoʊ',
    nakul: 'nˈʌkʊl',
    narada: 'nˈɑːɹədə',
    palani: 'pˈʌləni',
    parvati: 'pˈɑːɹvəti',
    pilar: 'piːlˈɑːɹ',
    ravana: 'ɹˈɑːvənə',
    sita: 'sˈiːtɑː',
    surasa: 'sˈʊɹəsɑː',
    tanvi: 'tˈʌnvi',
    tuli: 'tˈuːli',
    velu: 'vˈeɪluː',
    yashoda: 'jəʃˈoʊdɑː',
    // In a story this is nearly always the verb.
    live: 'lˈɪv',
  },
  fr: { dos: 'dˈo', ganesh: 'ɡanˈɛʃ', kailash: 'kajlˈaʃ' },
  es: { meera: 'mˈiɾa' },
  de: { aneinander: 'ˌanaɪnˈandɜ', meera: 'mˈiːrɑː', meeras: 'mˈiːrɑːs' },
};

const POSSESSIVE = /['’]s$/;

/** `espeakVoice` begins with its language, as "en-us" does. */
export function lookUp(word: string, espeakVoice: string): string | undefined {
  const lexicon = LEXICONS[espeakVoice.replace(/-.*/, '')] ?? {};
  const headword = word.toLowerCase().replace(POSSESSIVE, '');
  const ipa = Object.hasOwn(lexicon, headword) ? lexicon[headword] : undefined;
  return ipa && POSSESSIVE.test(word) ? `${ipa}_${possessiveEnding(ipa)}` : ipa;
}

function possessiveEnding(ipa: string): string {
  if (/[szʃʒ]$/.test(ipa)) return 'ɪz';
  return /[ptkfθ]$/.test(ipa) ? 's' : 'z';
}
