import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from './CutOut.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { RADIUS, useColors } from './theme.ts';

interface CornerMarkProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** A small sign pinned to its parent's corner, so that colour is never the only cue. */
export function CornerMark({ icon, tone, size = 18 }: CornerMarkProps): ReactNode {
  const colors = useColors();
  const { face, lip, ink } = TONES[tone];
  return (
    <View
      testID={`${icon}-mark`}
      style={[
        styles.mark,
        { padding: size / 5, backgroundColor: colors[face], borderColor: colors[lip] },
      ]}
    >
      <Icon name={icon} color={ink} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: -6, right: -6, borderWidth: 1.5, borderRadius: RADIUS.round },
});
