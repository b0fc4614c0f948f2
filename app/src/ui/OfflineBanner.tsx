import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline, useRefreshNow } from '../data/refresh.ts';
import { useWords } from '../i18n/useWords.ts';
import { CutOut } from './CutOut.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './theme.ts';

export function OfflineBanner(): ReactNode {
  const words = useWords();
  const refreshNow = useRefreshNow();
  if (!useIsOffline()) return null;
  return (
    <CutOut
      accessibilityHint={words('common.retry')}
      style={styles.banner}
      faceStyle={styles.face}
      onPress={refreshNow}
    >
      <Icon name="offline" color="softInk" />
      <Text kind="smallLabel" color="softInk" style={styles.text}>
        {words('common.offlineTitle')}
      </Text>
      <Icon name="retry" color="softInk" />
    </CutOut>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.large, marginTop: SPACE.wide },
  face: { gap: SPACE.small, paddingHorizontal: SPACE.medium },
  text: { flex: 1 },
});
