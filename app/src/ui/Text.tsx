import type { Language } from '@story/core';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '../i18n/useWords.ts';
import { useColors, type ColorName } from './theme.ts';
import { typeStyle, type TextKind } from './typefaces.ts';

interface TextProps extends NativeTextProps {
  children: string;
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
  /** For screen readers, where it differs from the screen's. */
  language?: Language;
  /** A stretch of the text to light up. */
  lit?: { from: number; to: number };
}

export const LARGEST_TEXT_SCALE = 2;

export function Text(props: TextProps): ReactNode {
  const { children, kind = 'body', color = 'ink', centered, language, lit, style, ...rest } = props;
  const colors = useColors();
  const screenLanguage = useLanguage();
  return (
    <NativeText
      accessibilityLanguage={language ?? screenLanguage}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        typeStyle(kind, children),
        { color: colors[color], textAlign: centered ? 'center' : 'auto', flexShrink: 1 },
        style,
      ]}
      {...rest}
    >
      {children.slice(0, lit?.from)}
      {lit && (
        <NativeText testID="lit" style={{ color: colors.onLamp, backgroundColor: colors.lamp }}>
          {children.slice(lit.from, lit.to)}
        </NativeText>
      )}
      {lit && children.slice(lit.to)}
    </NativeText>
  );
}
