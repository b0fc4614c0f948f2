import type { TextStyle } from 'react-native';
import type { FONT_FILES } from './fontFiles.ts';

interface Typeface {
  medium: keyof typeof FONT_FILES;
  bold: keyof typeof FONT_FILES;
  /** In font sizes. A phone cuts off whatever rises above a line or hangs below it. */
  lineHeight: number;
}

const LATIN: Typeface = { medium: 'Baloo2_500Medium', bold: 'Baloo2_700Bold', lineHeight: 1.42 };

const INDIC_TYPEFACES: (Typeface & { letters: RegExp })[] = [
  {
    letters: /[\u0c80-\u0cff]/,
    medium: 'BalooTamma2_500Medium',
    bold: 'BalooTamma2_700Bold',
    lineHeight: 1.91,
  },
  {
    letters: /[\u0b80-\u0bff]/,
    medium: 'BalooThambi2_500Medium',
    bold: 'BalooThambi2_700Bold',
    lineHeight: 1.57,
  },
  { ...LATIN, letters: /[\u0904-\u097f]/, lineHeight: 1.61 },
];

const TEXT_KINDS = {
  display: { size: 28, weight: 'bold' },
  title: { size: 22, weight: 'bold' },
  label: { size: 18, weight: 'bold' },
  smallLabel: { size: 15, weight: 'bold' },
  tab: { size: 13, weight: 'bold' },
  body: { size: 17, weight: 'medium' },
  caption: { size: 15, weight: 'medium' },
  story: { size: 20, weight: 'medium' },
  largeStory: { size: 26, weight: 'medium' },
} as const;

export type TextKind = keyof typeof TEXT_KINDS;

/** Goes by the text itself, since a Tamil name can stand on a German screen. */
export function typeStyle(
  kind: TextKind,
  text: string,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { size, weight } = TEXT_KINDS[kind];
  const typeface = INDIC_TYPEFACES.find(({ letters }) => letters.test(text)) ?? LATIN;
  return {
    fontFamily: typeface[weight],
    fontSize: size,
    lineHeight: Math.ceil(size * typeface.lineHeight),
  };
}
