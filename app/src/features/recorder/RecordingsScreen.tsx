import { MAX_RECORDED_BYTES, MAX_RECORDINGS, type OwnVoice } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import type { Draft } from '../../data/recordings/drafts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { useCatalog } from '../../data/useReader.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useParentNavigation, type ParentScreenProps } from '../../navigation/routes.ts';
import { Button, QuietButton } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { Thumbnail } from '../../ui/Picture.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Confirmation } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

export function RecordingsScreen({ navigation }: ParentScreenProps<'Recordings'>): ReactNode {
  const words = useWords();
  const family = useFamily();
  const drafts = useStore(family.drafts.list).filter(({ pageClips }) => pageClips.length > 0);
  const uploaded = useStore(family.recordings).filter(
    ({ id }) => !drafts.some((draft) => draft.id === id),
  );
  return (
    <Page title={words('recorder.title')}>
      {drafts.length + uploaded.length === 0 && (
        <Notice
          illustration="grown-up"
          title={words('paywall.microphone')}
          advice={words('recorder.emptyAdvice')}
        />
      )}
      <Button
        tone="lamp"
        icon="microphone"
        label={words('recorder.new')}
        isLocked={!useIsPremium()}
        onPress={() => navigation.navigate('StoryToRecord')}
      />
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {uploaded.map((voice) => (
        <RecordingRow key={voice.id} voice={voice} />
      ))}
    </Page>
  );
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const words = useWords();
  const navigation = useParentNavigation();
  const { drafts } = useFamily();
  const story = useCatalog().find(({ id }) => id === draft.storyId);
  const retrying = useMutation({ mutationFn: drafts.save });
  return (
    <>
      <RecordingRow voice={draft} />
      {draft.status === 'waiting' && <Text color="softInk">{words('recorder.waiting')}</Text>}
      {draft.status === 'refused' && <Problem message={words('recorder.refused')} />}
      {draft.status === 'no-room' && (
        <Problem
          message={words('recorder.noRoom', {
            most: MAX_RECORDINGS,
            gigabytes: MAX_RECORDED_BYTES / 1024 ** 3,
          })}
        />
      )}
      {draft.status !== 'editing' && (
        <Button
          icon="retry"
          label={words('common.retry')}
          isBusy={retrying.isPending}
          onPress={() => retrying.mutate(draft.id)}
        />
      )}
      {draft.status !== 'waiting' && story && (
        <Button
          label={words('recorder.continue')}
          onPress={() => navigation.navigate('Recorder', { story, draftId: draft.id })}
        />
      )}
    </>
  );
}

function RecordingRow({ voice }: { voice: OwnVoice }): ReactNode {
  const words = useWords();
  const story = useCatalog().find(({ id }) => id === voice.storyId);
  const deletion = useMutation({ mutationFn: useFamily().drafts.remove });
  const [isAsking, setIsAsking] = useState(false);
  const pages = words('recorder.pages', { count: voice.pageClips.length });
  return (
    <Row>
      {story && <Thumbnail path={story.cover} />}
      <View style={styles.texts}>
        <Text kind="smallLabel">{story?.title[voice.language]?.text ?? voice.name}</Text>
        <Text kind="caption" color="softInk">
          {[voice.name, LANGUAGE_NAMES[voice.language], pages].join(' · ')}
        </Text>
      </View>
      <QuietButton
        icon="delete"
        label={words('common.deleteNamed', { name: voice.name })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirmation
          question={words('recorder.deleteQuestion')}
          consequence={words('recorder.deleteConsequence')}
          action={words('common.delete')}
          isBusy={deletion.isPending}
          problem={describeFailure(deletion.error, words)}
          onConfirm={() => deletion.mutate(voice.id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
