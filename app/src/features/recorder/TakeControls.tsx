import { MAX_CLIP_MS, type MediaPath } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, RoundButton } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Column, Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useVoice } from '../../voice/useVoice.ts';
import type { TakeState } from './useTake.ts';

interface TakeControlsProps {
  state: TakeState;
  /** What has been recorded of this page. */
  clip: MediaPath | undefined;
  onRecord: () => void;
  onStop: () => void;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

const RECORD_BUTTON_SIZE = 80;

export function TakeControls({
  state,
  clip,
  onRecord,
  onStop,
  onPrevious,
  onNext,
}: TakeControlsProps): ReactNode {
  const words = useWords();
  const voice = useVoice();

  function record(): void {
    voice.say([]);
    onRecord();
  }

  return (
    <Column style={styles.controls}>
      <TakeStatus state={state} />
      {clip !== undefined && state.status === 'idle' && (
        <Button
          icon={voice.saying ? 'pause' : 'play'}
          label={words('recorder.listen')}
          onPress={() => voice.say(voice.saying ? [] : [{ audio: clip }])}
        />
      )}
      <Row style={styles.buttons}>
        <RoundButton
          icon="back"
          label={words('player.previousPage')}
          disabled={!onPrevious}
          style={!onPrevious && styles.off}
          onPress={onPrevious}
        />
        {state.status === 'recording' ? (
          <RoundButton
            tone="wrong"
            icon="stop"
            size={RECORD_BUTTON_SIZE}
            label={words('recorder.stop')}
            onPress={onStop}
          />
        ) : (
          <RoundButton
            tone={clip ? 'paper' : 'lamp'}
            icon="microphone"
            size={RECORD_BUTTON_SIZE}
            label={words(clip ? 'recorder.recordAgain' : 'recorder.record')}
            disabled={state.status === 'busy'}
            onPress={record}
          />
        )}
        <RoundButton
          tone={clip ? 'lamp' : 'paper'}
          icon="next"
          label={words('player.nextPage')}
          disabled={!onNext}
          style={!onNext && styles.off}
          onPress={onNext}
        />
      </Row>
    </Column>
  );
}

function TakeStatus({ state }: { state: TakeState }): ReactNode {
  const words = useWords();
  const { system } = useServices();
  switch (state.status) {
    case 'recording':
      return (
        <>
          <ProgressBar share={state.level} fill="right" />
          <Text kind="label" centered>
            {words('recorder.timeLeft', { time: clockFace(MAX_CLIP_MS - state.durationMs) })}
          </Text>
        </>
      );
    case 'denied':
      return (
        <>
          <Problem message={words('recorder.needsMicrophone')} />
          <Button
            label={words('recorder.openSettings')}
            onPress={() => void system.openSettings()}
          />
        </>
      );
    case 'failed':
      return <Problem message={words('recorder.failed')} />;
    default:
      return null;
  }
}

/** "2:59" */
function clockFace(ms: number): string {
  const seconds = Math.max(Math.ceil(ms / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.small, paddingTop: SPACE.small },
  buttons: { justifyContent: 'center', gap: SPACE.huge },
  off: { opacity: 0.4 },
});
