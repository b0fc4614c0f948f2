import type { StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { TransferState } from './TransferState.tsx';

export function DownloadButton({ story }: { story: StorySummary }): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const { downloads } = useFamily();
  const isPremium = useIsPremium();
  const download = useStore(downloads.list).find((one) => one.story.id === story.id);
  const isInTransfer = useStore(downloads.transfers, (all) => all[story.id] !== undefined);

  if (isPremium && isInTransfer) return <TransferState story={story} />;
  if (isPremium && download?.readyEdition) {
    return (
      <Row>
        <Icon name="check" color="right" />
        <Text kind="label" color="right">
          {words('downloads.ready')}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      icon="download"
      label={words('downloads.download')}
      isLocked={!isPremium}
      onPress={() =>
        isPremium ? void downloads.add(story) : navigation.navigate('Paywall', { download: story })
      }
    />
  );
}
