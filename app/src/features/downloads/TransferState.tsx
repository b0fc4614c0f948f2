import type { StorySummary } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';

/** How far a download has come, or why it stopped. */
export function TransferState({ story }: { story: StorySummary }): ReactNode {
  const words = useWords();
  const { downloads } = useFamily();
  const transfer = useStore(downloads.transfers, (all) => all[story.id]);
  // Cancelling an update would delete the copy that plays, and deleting needs the PIN.
  const isUpdate = useStore(downloads.list).some(
    (one) => one.story.id === story.id && one.readyEdition,
  );
  const cancelling = useMutation({ mutationFn: downloads.remove });

  if (!transfer) return null;
  return (
    <Row>
      <View style={styles.state}>
        {transfer.status === 'failed' ? (
          <Problem message={words(`downloads.${transfer.reason}`)} />
        ) : (
          <>
            <Text kind="smallLabel">{words(`downloads.${transfer.status}`)}</Text>
            <ProgressBar share={transfer.status === 'downloading' ? transfer.share : 0} />
          </>
        )}
      </View>
      {transfer.status === 'failed' && (
        <RoundButton
          icon="retry"
          label={words('common.retry')}
          onPress={() => void downloads.add(story)}
        />
      )}
      {!isUpdate && (
        <RoundButton
          icon="close"
          label={words('common.cancel')}
          onPress={() => cancelling.mutate(story.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ state: { flex: 1, gap: SPACE.tiny } });
