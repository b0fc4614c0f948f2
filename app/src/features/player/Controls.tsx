import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../i18n/useWords.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Screen.tsx';
import { SPACE } from '../../ui/theme.ts';
import type { Playback } from './playback.ts';

interface ControlsProps {
  playback: Playback;
  isNarrated: boolean;
  hasSaveFailed: boolean;
  onTurn: (by: 1 | -1) => void;
}

const MAIN_BUTTON_SIZE = 68;
const SIDE_BUTTON_SIZE = 56;

export function Controls({
  playback,
  isNarrated,
  hasSaveFailed,
  onTurn,
}: ControlsProps): ReactNode {
  const words = useWords();
  const status = useStore(playback.queue, (queue) => queue.status);
  const page = useStore(playback.queue, (queue) => queue.pageIndex + 1);
  const pages = useStore(playback.queue, (queue) => queue.pages.length);
  const isPlaying = status === 'playing';

  return (
    <View style={styles.controls}>
      {status === 'failed' && <Problem message={words('player.voiceFailed')} />}
      {hasSaveFailed && <Problem message={words('common.notSaved')} />}
      <View accessible aria-label={words('player.page', { page, pages })}>
        <ProgressBar share={page / pages} />
      </View>
      <Row style={styles.buttons}>
        <RoundButton
          icon="back"
          label={words('player.previousPage')}
          size={SIDE_BUTTON_SIZE}
          onPress={() => onTurn(-1)}
        />
        {isNarrated && (
          <RoundButton
            tone="lamp"
            icon={isPlaying ? 'pause' : 'play'}
            label={words(isPlaying ? 'player.pause' : 'player.resume')}
            size={MAIN_BUTTON_SIZE}
            onPress={() => playback.send({ kind: isPlaying ? 'paused' : 'resumed' })}
          />
        )}
        <RoundButton
          tone={isNarrated ? 'paper' : 'lamp'}
          icon="next"
          label={words('player.nextPage')}
          size={isNarrated ? SIDE_BUTTON_SIZE : MAIN_BUTTON_SIZE}
          onPress={() => onTurn(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.wide, paddingBottom: SPACE.small, gap: SPACE.small },
  buttons: { justifyContent: 'center', gap: SPACE.huge },
});
