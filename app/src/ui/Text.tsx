import type { Language } from '@story/core';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '../i18n/useWords.ts';
import { useColors, type ColorName } from './theme.ts';
import { typeStyle, type TextKind } from './typefaces.ts';

export interface TextLook extends Omit<NativeTextProps, 'children'> {
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
  /** For screen readers, where it differs from the screen's. */
  language?: Language;
}

export const LARGEST_TEXT_SCALE = 2;

export function Text({ children, ...look }: TextLook & { children: string }): ReactNode {
  return <NativeText {...useTextProps(children, look)}>{children}</NativeText>;
}

export function useTextProps(text: string, look: TextLook): NativeTextProps {
  const { kind = 'body', color = 'ink', centered, language, style, ...rest } = look;
  const colors = useColors();
  const screenLanguage = useLanguage();
  const textAlign = centered ? 'center' : 'auto';
  return {
    accessibilityLanguage: language ?? screenLanguage,
    maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
    style: [typeStyle(kind, text), { color: colors[color], textAlign, flexShrink: 1 }, style],
    ...rest,
  };
}
