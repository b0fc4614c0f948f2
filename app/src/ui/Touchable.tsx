import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLanguage } from '../i18n/useWords.ts';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Makes a picture a button that shrinks under the finger. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
});
