import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { SPACE } from './theme.ts';
import { GRID_GAP } from './useGrid.ts';

/** A heading over content that runs the full width of a tab. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View aria-label={title}>
      <Text role="heading" kind="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Lays out cells whose width comes from `useGrid`. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  title: { marginHorizontal: GRID_GAP, marginTop: SPACE.wide },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    padding: GRID_GAP,
    paddingTop: SPACE.small,
  },
});
