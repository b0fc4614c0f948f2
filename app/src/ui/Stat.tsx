import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** One figure, such as "3 stories", under its icon. */
export function Stat({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { glow } = useColors();
  return (
    <View style={[styles.stat, { backgroundColor: glow }]}>
      <Icon name={icon} color="lampEdge" size={34} />
      <Text kind="smallLabel" centered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: SPACE.medium,
    borderRadius: RADIUS.medium,
  },
});
