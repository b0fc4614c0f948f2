import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';

interface ChartColumn {
  name: string;
  initial: string;
  value: number;
}

const TALLEST = 110;
const STUB = 4;

export function ColumnChart({ columns }: { columns: ChartColumn[] }): ReactNode {
  const colors = useColors();
  const greatest = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      {columns.map(({ name, initial, value }) => (
        <View
          key={name}
          accessible
          aria-label={name}
          aria-valuetext={String(value)}
          style={styles.column}
        >
          <Text kind="smallLabel" centered>
            {String(value)}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: STUB + (TALLEST * value) / greatest,
                backgroundColor: value > 0 ? colors.lampEdge : colors.edge,
              },
            ]}
          />
          <Text kind="caption" color="softInk" centered>
            {initial}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.small },
  column: { flex: 1 },
  bar: { borderRadius: RADIUS.small },
});
