import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BEDTIME,
  BEDTIME_VEIL,
  READABLE_WIDTH,
  SPACE,
  useColors,
  type ColorName,
} from './theme.ts';

interface ScreenProps {
  children: ReactNode;
  ground?: ColorName;
  /** The tab bar already keeps clear of the home bar. */
  isInTabs?: boolean;
}

/** Keeps its content clear of notches, system bars and the keyboard. The status bar is sky. */
export function Screen({ children, ground = 'ground', isInTabs }: ScreenProps): ReactNode {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { marginLeft: left, marginRight: right, marginBottom: isInTabs ? 0 : bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[ground] }]}
    >
      <View style={{ height: top, backgroundColor: colors.sky }} />
      <View style={[styles.fill, insets]}>{children}</View>
      {colors === BEDTIME && <View testID="bedtime-veil" style={styles.veil} />}
    </KeyboardAvoidingView>
  );
}

export function Scroller(props: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A padded column that stays readable on a tablet. */
export function Column({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...rest} />;
}

export function Row({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none', ...BEDTIME_VEIL },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.large,
    paddingTop: SPACE.wide,
    gap: SPACE.large,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
});
