import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme.ts';

/** Percent from the left, percent from the top, and size. */
const STARS = [
  [2, 12, 3],
  [21, 6, 4],
  [34, 92, 3],
  [47, 9, 3],
  [63, 4, 5],
  [72, 90, 3],
  [84, 14, 3],
  [96, 38, 5],
  [97, 80, 3],
  [1, 66, 4],
] as const;

/** Small stars behind whatever fills its parent. */
export function Starfield(): ReactNode {
  const { lamp } = useColors();
  return STARS.map(([left, top, size]) => (
    <View
      key={left}
      style={[
        styles.star,
        { left: `${left}%`, top: `${top}%`, width: size, height: size, backgroundColor: lamp },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  star: { position: 'absolute', opacity: 0.7, transform: [{ rotate: '45deg' }] },
});
