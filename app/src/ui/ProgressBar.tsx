import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, type ColorName } from './theme.ts';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  track?: ColorName;
  fill?: ColorName;
}

/** A picture of a share. Its parent says the numbers to a screen reader. */
export function ProgressBar({
  share,
  track = 'edge',
  fill = 'lampEdge',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors[track] }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[fill] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: RADIUS.round },
});
