import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { whenAppBecomes } from '../../device/appState.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useFamilyNavigation } from '../../navigation/routes.ts';
import { LinkButton } from '../../ui/Button.tsx';
import { Page } from '../../ui/Page.tsx';
import { CoveredContext } from '../../ui/Sheet.tsx';
import { PinEntry } from './PinEntry.tsx';

/**
 * Shows its children after the PIN. It locks again when the app goes to the background, and then
 * only covers them, so that nothing a parent was in the middle of is lost.
 */
export function PinGate({ children }: { children: ReactNode }): ReactNode {
  const [gate, setGate] = useState<'shut' | 'open' | 'shut-again'>('shut');
  const isCovered = gate !== 'open';

  useEffect(() => {
    if (isCovered) return Keyboard.dismiss();
    return whenAppBecomes('background', () => setGate('shut-again'));
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={[styles.fill, isCovered && styles.covered]}>
        <CoveredContext value={isCovered}>{gate !== 'shut' && children}</CoveredContext>
      </View>
      {isCovered && <Cover onUnlocked={() => setGate('open')} />}
    </View>
  );
}

function Cover({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const words = useWords();
  const navigation = useFamilyNavigation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Page title={words('parents.title')}>
        <PinEntry onUnlocked={onUnlocked} />
        <LinkButton label={words('pin.forgot')} onPress={() => navigation.navigate('ForgotPin')} />
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
