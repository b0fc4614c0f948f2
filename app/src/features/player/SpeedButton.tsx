import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { usePhone } from '../../data/contexts.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import { CutOut } from '../../ui/CutOut.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE } from '../../ui/theme.ts';

const SLOWEST_SPEED = 0.75;
const SPEEDS = [SLOWEST_SPEED, 1, 1.25, 1.5];

/** Steps through the speeds. The choice holds for the next story too. */
export function SpeedButton(): ReactNode {
  const words = useWords();
  const { narrationSpeed } = usePhone();
  const speed = useStore(narrationSpeed.store);
  const shown = `${speed.toLocaleString(useLanguage())}×`;
  return (
    <CutOut
      aria-label={words('player.speed')}
      aria-valuetext={shown}
      radius={RADIUS.round}
      faceStyle={styles.face}
      onPress={() => void narrationSpeed.update(speedAfter)}
    >
      <Icon name="speed" size={20} />
      <Text kind="smallLabel">{shown}</Text>
    </CutOut>
  );
}

function speedAfter(speed: number): number {
  return SPEEDS.find((candidate) => candidate > speed) ?? SLOWEST_SPEED;
}

const styles = StyleSheet.create({ face: { gap: SPACE.tiny, paddingHorizontal: SPACE.medium } });
