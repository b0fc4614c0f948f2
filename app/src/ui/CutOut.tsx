import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLanguage } from '../i18n/useWords.ts';
import { RADIUS, SMALLEST_TARGET, useColors, type ColorName } from './theme.ts';

export const TONES = {
  lamp: { face: 'lamp', lip: 'lampEdge', ink: 'onLamp' },
  paper: { face: 'card', lip: 'edge', ink: 'ink' },
  chosen: { face: 'glow', lip: 'lampEdge', ink: 'ink' },
  sky: { face: 'skyCard', lip: 'skyEdge', ink: 'onSky' },
  right: { face: 'rightCard', lip: 'right', ink: 'right' },
  wrong: { face: 'wrongCard', lip: 'wrong', ink: 'wrong' },
} satisfies Record<string, Record<'face' | 'lip' | 'ink', ColorName>>;

export type Tone = keyof typeof TONES;

export interface CutOutProps extends Omit<PressableProps, 'style' | 'children'> {
  tone?: Tone;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const LIP = 4;

/** A piece of paper standing on a darker lip, into which it sinks when pressed. */
export function CutOut(props: CutOutProps): ReactNode {
  const { tone = 'paper', radius = RADIUS.medium, style, faceStyle, children, ...rest } = props;
  const colors = useColors();
  const language = useLanguage();
  const lip = colors[TONES[tone].lip];
  const face = {
    backgroundColor: colors[TONES[tone].face],
    borderColor: lip,
    borderRadius: radius,
  };
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      style={[styles.whole, style]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.lip, { backgroundColor: lip, borderRadius: radius }]} />
          <View style={[styles.face, face, pressed && styles.sunk, faceStyle]}>{children}</View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  whole: { paddingBottom: LIP },
  lip: { position: 'absolute', top: LIP, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    minWidth: SMALLEST_TARGET,
    minHeight: SMALLEST_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
  },
  sunk: { transform: [{ translateY: LIP }] },
});
