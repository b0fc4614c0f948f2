export function svg(body: string, attributes = 'viewBox="0 0 1200 900"'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>\n${body}\n</svg>`;
}

function disc(colour: string): string {
  return svg(`<circle cx="32" cy="32" r="24" fill="${colour}"/>`, 'width="64" height="64"');
}

export const SHARED_FILES = {
  'art/backdrops/field.svg': svg(
    '<g data-layer="sky"><rect width="1200" height="900" fill="white"/></g>',
  ),
  'art/puppets/crow.svg': svg(`<g data-part="head" data-pivot="0 0">
    <circle data-when="face: calm" r="90" fill="black"/>
    <circle data-when="face: happy" r="90" fill="red"/>
  </g>`),
  'pictures/crow.svg': disc('black'),
  'pictures/moon.svg': disc('yellow'),
  'pictures/water.svg': disc('blue'),
  'pictures/pictures.yaml': `\
crow: { en: Crow, hi: कौआ, ta: காகம், kn: ಕಾಗೆ, fr: Corbeau, es: Cuervo, de: Krähe }
moon: { en: Moon, hi: चाँद, ta: நிலா, kn: ಚಂದ್ರ, fr: Lune, es: Luna, de: Mond }
water: { en: Water, hi: पानी, ta: நீர், kn: ನೀರು, fr: Eau, es: Agua, de: Wasser }
`,
  'phrases/phrases.yaml': `\
well-done: { en: Well done, hi: शाबाश, ta: அருமை, kn: ಭೇಷ್, fr: Bravo, es: Muy bien, de: Prima }
`,
  'spellings.yaml': 'hi:\n  काला: Kala\n',
  'interface/avatars/red-fox.svg': disc('red'),
  'interface/launcher/icon.svg': disc('orange'),
  'interface/launcher/splash.svg': disc('orange'),
};

/** The scenes of the story below, with a film. Kala crosses the stage on the first line. */
export const FILMED_SCENES = `\
cover: { backdrop: field }
pages:
  - backdrop: field
    cast: &cast
      kala: { puppet: crow, at: [600, 450], show: { face: happy } }
    film:
      start:
        kala: { at: [100, 450] }
      line 1:
        - kala: { walk, settle }
      line 2:
        - kala: { talk, turn: { head: 20 }, show: { face: calm } }
  - backdrop: field
    cast: *cast
    film:
      line 1:
        - kala: nod
`;

export const STORY_FILES = {
  'story.yaml': `\
theme: moral
ages: 6-8
access: free
bundled: true
published: 2027-01-07
credits: A fable of Aesop.
`,
  'en.md': `\
# The Crow
##
It was hot.
Kala was thirsty.
##
She drank.
`,
  'hi.md': `\
# प्यासा कौआ
##
गर्मी थी।
काला प्यासी थी।
##
उसने पानी पिया।
`,
  'scenes.yaml': `\
cover: { backdrop: field }
pages:
  - backdrop: field
  - backdrop: field
    cast:
      kala:
        puppet: crow
        at: [600, 450]
        show: { face: happy }
        turn: { head: 10 }
`,
  'quiz.yaml': `\
3-5:
  - { ask: { en: Who?, hi: कौन? }, right: crow, wrong: [moon, water] }
  - { ask: { en: What?, hi: क्या? }, right: water, wrong: [moon, crow] }
  - { ask: { en: Which?, hi: कौन सा? }, right: moon, wrong: [crow, water] }
6-8:
  - ask:
      en: How was the day?
      hi: दिन कैसा था?
    right: { en: Hot, hi: गरम }
    wrong:
      - { en: Cold, hi: ठंडा }
      - { en: Wet, hi: गीला }
  - ask: { en: How many crows?, hi: कितने कौए? }
    right: &one { en: One, hi: एक }
    wrong: &more [{ en: Two, hi: दो }, { en: Three, hi: तीन }]
  - { ask: { en: How many pots?, hi: कितने मटके? }, right: *one, wrong: *more }
9-12:
  - { ask: { en: How many days?, hi: कितने दिन? }, right: *one, wrong: *more }
  - { ask: { en: How many fields?, hi: कितने खेत? }, right: *one, wrong: *more }
  - { deeper: true, ask: { en: How many ways?, hi: कितने उपाय? }, right: *one, wrong: *more }
`,
};
