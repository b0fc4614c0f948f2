import { suitsBedtime } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useChild, useFamily } from '../../data/contexts.ts';
import type { Download } from '../../data/downloads/downloads.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { useIsBedtime } from '../../data/useBedtime.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { QuietButton } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Thumbnail } from '../../ui/Picture.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Column, Row, Screen, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { PinSheet } from '../pin/PinSheet.tsx';
import { storyTitle } from '../story/storyTitle.ts';
import { TransferState } from './TransferState.tsx';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DownloadsScreen(): ReactNode {
  const words = useWords();
  const isBedtime = useIsBedtime();
  const isPremium = useIsPremium();
  const downloads = useStore(useFamily().downloads.list).filter(
    ({ story }) => !isBedtime || suitsBedtime(story),
  );
  return (
    <Screen isInTabs>
      <TitleAwning title={words('downloads.tab')} />
      <Scroller>
        <OfflineBanner />
        {downloads.length === 0 ? (
          <Notice
            illustration="empty"
            title={words('downloads.emptyTitle')}
            advice={words('downloads.emptyAdvice')}
          />
        ) : (
          <Column>
            {!isPremium && <Text color="softInk">{words('downloads.locked')}</Text>}
            {downloads.map((download) => (
              <DownloadRow key={download.story.id} download={download} isLocked={!isPremium} />
            ))}
          </Column>
        )}
      </Scroller>
    </Screen>
  );
}

function DownloadRow({ download, isLocked }: { download: Download; isLocked: boolean }): ReactNode {
  const { story, bytes, readyEdition } = download;
  const words = useWords();
  const navigation = useChildNavigation();
  const title = storyTitle(story, useChild().languages).text;
  const size = (bytes / BYTES_PER_MEGABYTE).toLocaleString(useLanguage(), {
    maximumFractionDigits: 1,
  });
  const deletion = useMutation({ mutationFn: useFamily().downloads.remove });
  const [isAskingForPin, setIsAskingForPin] = useState(false);

  return (
    <>
      <Row style={styles.row}>
        <View style={styles.story}>
          <ListRow
            picture={<Thumbnail path={story.cover} />}
            title={title}
            detail={readyEdition ? words('downloads.size', { size }) : undefined}
            icon={isLocked ? 'lock' : 'more'}
            onPress={() =>
              isLocked
                ? navigation.navigate('Paywall', {})
                : navigation.navigate('StoryDetail', { story })
            }
          />
        </View>
        <QuietButton
          icon="delete"
          label={words('common.deleteNamed', { name: title })}
          onPress={() => setIsAskingForPin(true)}
        />
      </Row>
      <TransferState story={story} />
      <Problem message={describeFailure(deletion.error, words)} />
      {isAskingForPin && (
        <PinSheet
          onUnlocked={() => deletion.mutate(story.id)}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 }, story: { flex: 1 } });
