import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../i18n/useWords.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Screen.tsx';
import { SMALLEST_TARGET, SPACE } from '../../ui/theme.ts';
import type { Reading } from './reading/reading.ts';

const ROOMY = { main: 68, side: 56, gap: SPACE.huge };
const COMPACT = { main: SMALLEST_TARGET, side: SMALLEST_TARGET, gap: SPACE.small };

export function Controls({
  reading,
  isCompact,
}: {
  reading: Reading;
  isCompact?: boolean;
}): ReactNode {
  const { queue, send } = reading.playback;
  const words = useWords();
  const status = useStore(queue, (state) => state.status);
  const hasSaveFailed = useStore(reading.saving, (saving) => saving.hasFailed);
  const isPlaying = status === 'playing';
  const isNarrated = reading.mode !== 'read';
  const { main, side, gap } = isCompact ? COMPACT : ROOMY;

  return (
    <View style={[styles.controls, isCompact && styles.compact]}>
      {status === 'failed' && <Problem message={words('player.voiceFailed')} />}
      {hasSaveFailed && <Problem message={words('common.notSaved')} />}
      <PageProgress reading={reading} />
      <Row style={[styles.buttons, { gap }]}>
        <RoundButton
          icon="back"
          label={words('player.previousPage')}
          size={side}
          onPress={() => send({ kind: 'page-turned', by: -1 })}
        />
        {isNarrated && (
          <RoundButton
            tone="lamp"
            icon={isPlaying ? 'pause' : 'play'}
            label={words(isPlaying ? 'player.pause' : 'player.resume')}
            size={main}
            onPress={() => send({ kind: isPlaying ? 'paused' : 'resumed' })}
          />
        )}
        <RoundButton
          tone={isNarrated ? 'paper' : 'lamp'}
          icon="next"
          label={words('player.nextPage')}
          size={isNarrated ? side : main}
          onPress={() => send({ kind: 'page-turned', by: 1 })}
        />
      </Row>
    </View>
  );
}

function PageProgress({ reading }: { reading: Reading }): ReactNode {
  const words = useWords();
  const page = useStore(reading.playback.queue, (state) => state.pageIndex + 1);
  const pages = reading.content.pages.length;
  return (
    <View accessible aria-label={words('player.page', { page, pages })}>
      <ProgressBar share={page / pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.wide, paddingVertical: SPACE.small, gap: SPACE.small },
  compact: { flexDirection: 'column-reverse', maxWidth: 200, paddingHorizontal: SPACE.small },
  buttons: { justifyContent: 'center' },
});
