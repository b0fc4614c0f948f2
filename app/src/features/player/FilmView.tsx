import { currentStep } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Awning } from '../../ui/Awning.tsx';
import {
  BEDTIME,
  BEDTIME_CINEMA,
  CINEMA,
  PaletteContext,
  RADIUS,
  SMALLEST_TARGET,
  SPACE,
  useColors,
} from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { Controls } from './Controls.tsx';
import { Projection, type FilmProps } from './Projection.tsx';
import type { Reading } from './reading/reading.ts';
import { StoryLine } from './StoryLine.tsx';
import { useAside } from './useAside.ts';

// Width over height. A narrower stage often has room for only one of two characters.
const NARROWEST_STAGE = 0.85;

/** Magic Mode. Both ways of holding the phone share one tree, so that turning it restarts nothing. */
export function FilmView({ reading, film }: FilmProps): ReactNode {
  const { width, isSideways } = useScreenShape();
  const palette = useColors() === BEDTIME ? BEDTIME_CINEMA : CINEMA;
  const layout = isSideways ? sideways : upright;
  return (
    <PaletteContext value={palette}>
      {!isSideways && (
        <Awning>
          <View style={upright.roomForButtons} />
        </Awning>
      )}
      <View style={[layout.stage, !isSideways && { height: width / NARROWEST_STAGE }]}>
        <Projection reading={reading} film={film} />
      </View>
      <View style={layout.room}>
        <View style={layout.front}>
          <View style={layout.caption}>
            <View style={[styles.shade, { backgroundColor: palette.sky }]} />
            <Caption reading={reading} />
          </View>
          <View style={layout.controls}>
            <Controls reading={reading} isCompact={isSideways} />
          </View>
        </View>
      </View>
    </PaletteContext>
  );
}

function Caption({ reading }: { reading: Reading }): ReactNode {
  const step = useStore(reading.playback.queue, currentStep);
  const aside = useAside(reading.playback);
  return step && <StoryLine key={step.line.audio} step={step} reading={reading} aside={aside} />;
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, borderRadius: RADIUS.medium, opacity: 0.8 },
});

const upright = StyleSheet.create({
  roomForButtons: { height: SMALLEST_TARGET - SPACE.small },
  stage: { flexShrink: 1 },
  // The caption has no say in this, so that the film keeps its size. A long one rises over it.
  room: { height: 190, flexGrow: 1 },
  front: { position: 'absolute', bottom: 0, width: '100%', minHeight: '100%' },
  caption: { marginHorizontal: SPACE.small, marginVertical: 'auto' },
  controls: {},
});

const sideways = StyleSheet.create({
  stage: { flex: 1 },
  room: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  front: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  caption: { margin: SPACE.small },
  // In the sky beside the speed button, because small characters stand on the ground.
  controls: { position: 'absolute', top: 0, right: 104 },
});
