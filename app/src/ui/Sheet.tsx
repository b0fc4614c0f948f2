import { createContext, useContext, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords.ts';
import { Button } from './Button.tsx';
import { Problem } from './Problem.tsx';
import { Column } from './Screen.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SCRIM, SPACE, useColors } from './theme.ts';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet floats above everything, so it must be told when its screen is covered by the PIN. */
export const CoveredContext = createContext(false);

/** A panel over the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  if (useContext(CoveredContext)) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable accessible={false} style={styles.outside} onPress={onClose} />
        <ScrollView bounces={false} style={[styles.panel, { backgroundColor: colors.ground }]}>
          <Column style={{ paddingBottom: bottom + SPACE.large }}>
            <Text role="heading" kind="title">
              {title}
            </Text>
            {children}
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

interface ConfirmationProps {
  question: string;
  consequence: string;
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
  problem?: string;
}

/** Asks before something that cannot be undone. */
export function Confirmation(props: ConfirmationProps): ReactNode {
  const words = useWords();
  return (
    <Sheet title={props.question} onClose={props.onCancel}>
      <Text>{props.consequence}</Text>
      <Problem message={props.problem} />
      <Button tone="wrong" label={props.action} isBusy={props.isBusy} onPress={props.onConfirm} />
      <Button label={words('common.cancel')} onPress={props.onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  outside: { flex: 1 },
  panel: {
    flexGrow: 0,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
});
