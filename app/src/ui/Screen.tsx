import { useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, SPACE, useColors, type ColorName } from './theme.ts';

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
    </KeyboardAvoidingView>
  );
}

interface ScrollerProps {
  children: ReactNode;
  /** For a short form under a tall picture: its field and button stay in view while typing. */
  showsEndAboveKeyboard?: boolean;
}

export function Scroller({ children, showsEndAboveKeyboard }: ScrollerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      onLayout={() => {
        if (showsEndAboveKeyboard && TextInput.State.currentlyFocusedInput())
          scroller.current?.scrollToEnd();
      }}
    >
      {children}
    </ScrollView>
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
