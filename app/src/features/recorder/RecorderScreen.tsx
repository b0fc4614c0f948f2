import type { Page } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import type { Draft } from '../../data/recordings/drafts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { useStoryContent } from '../../data/useStoryContent.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useParentNavigation, type ParentScreenProps } from '../../navigation/routes.ts';
import { Awning, TitleAwning } from '../../ui/Awning.tsx';
import { Button, RoundButton } from '../../ui/Button.tsx';
import { FailureNotice, Loading } from '../../ui/Notice.tsx';
import { Row, Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { SubscriptionScreen } from '../paywall/SubscriptionScreen.tsx';
import { useAwakeScreen } from '../player/useAwakeScreen.ts';
import { Prompter } from './Prompter.tsx';
import { TakeControls } from './TakeControls.tsx';
import { useTake } from './useTake.ts';

export function RecorderScreen({
  route: {
    params: { story, draftId },
  },
  navigation,
}: ParentScreenProps<'Recorder'>): ReactNode {
  const words = useWords();
  const isPremium = useIsPremium();
  const draft = useStore(useFamily().drafts.list).find(({ id }) => id === draftId);
  const { data: content, error, refetch } = useStoryContent(story, isPremium);

  if (!isPremium) return <SubscriptionScreen />;
  if (content && draft) return <Recorder pages={content.pages} draft={draft} />;
  return (
    <Screen>
      <TitleAwning title={words('recorder.title')} onBack={() => navigation.goBack()} />
      {error ? <FailureNotice error={error} onRetry={() => void refetch()} /> : <Loading />}
    </Screen>
  );
}

function Recorder({ pages, draft }: { pages: Page[]; draft: Draft }): ReactNode {
  const words = useWords();
  const navigation = useParentNavigation();
  const saving = useMutation({ mutationFn: useFamily().drafts.save });
  const take = useTake(draft.id);
  const [pageIndex, setPageIndex] = useState(draft.pageClips.at(-1)?.index ?? 0);
  const page = pages[pageIndex];
  const isTaking = take.state.status === 'recording' || take.state.status === 'busy';
  const { isFlat } = useScreenShape();
  useAwakeScreen();

  // The list shows how the upload goes.
  function save(): void {
    saving.mutate(draft.id);
    navigation.popTo('Recordings');
  }

  return (
    <Screen>
      <Awning>
        <Row>
          <RoundButton
            icon="back"
            tone="sky"
            label={words('common.back')}
            onPress={() => navigation.popTo('Recordings')}
          />
          <Text role="heading" kind="label" color="onSky" style={styles.fill}>
            {words('player.page', { page: pageIndex + 1, pages: pages.length })}
          </Text>
          {draft.pageClips.length > 0 && (
            <Button tone="sky" label={words('profiles.save')} disabled={isTaking} onPress={save} />
          )}
        </Row>
      </Awning>
      <View style={[styles.fill, isFlat && styles.flat]}>
        <View style={styles.fill}>
          {page && <Prompter page={page} language={draft.language} />}
        </View>
        <View style={isFlat && styles.controlsBeside}>
          <TakeControls
            key={pageIndex}
            state={take.state}
            clip={draft.pageClips.find(({ index }) => index === pageIndex)?.audio}
            onRecord={() => void take.start(pageIndex)}
            onStop={() => void take.stop()}
            onPrevious={pageIndex > 0 && !isTaking ? () => setPageIndex(pageIndex - 1) : undefined}
            onNext={
              pageIndex < pages.length - 1 && !isTaking
                ? () => setPageIndex(pageIndex + 1)
                : undefined
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flat: { flexDirection: 'row' },
  controlsBeside: { width: 272, justifyContent: 'center' },
});
