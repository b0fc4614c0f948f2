import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar.tsx';
import { Row } from './Screen.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './theme.ts';

interface Bar {
  label: string;
  value: number;
  /** The value in words. */
  caption: string;
}

/** Bars that lie on their side, so that a label of any length fits. */
export function BarChart({ bars }: { bars: Bar[] }): ReactNode {
  const longest = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ label, value, caption }) => (
        <View key={label} accessible aria-label={label} aria-valuetext={caption}>
          <Row style={styles.texts}>
            <Text kind="label">{label}</Text>
            <Text kind="caption" color="softInk">
              {caption}
            </Text>
          </Row>
          <ProgressBar share={value / longest} fill="secondInk" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.small },
  texts: { justifyContent: 'space-between' },
});
