import { currentStep } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Awning } from '../../ui/Awning.tsx';
import { CINEMA, PaletteContext, RADIUS, SCRIM, SMALLEST_TARGET, SPACE } from '../../ui/theme.ts';
import { Controls } from './Controls.tsx';
import { Projection, type FilmProps } from './Projection.tsx';
import type { Reading } from './reading/reading.ts';
import { StoryLine } from './StoryLine.tsx';
import { useAside } from './useAside.ts';

// Width over height. A narrower stage often has room for only one of two characters.
const NARROWEST_STAGE = 0.85;

/** Magic Mode. Both ways of holding the phone share one tree, so that turning it restarts nothing. */
export function FilmView({ reading, film }: FilmProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isUpright = width <= height;
  const layout = isUpright ? upright : sideways;
  return (
    <PaletteContext value={CINEMA}>
      {isUpright && (
        <Awning>
          <View style={upright.roomForButtons} />
        </Awning>
      )}
      <View style={[layout.stage, isUpright && { height: width / NARROWEST_STAGE }]}>
        <Projection reading={reading} film={film} />
      </View>
      <View style={layout.roomBelow}>
        <View style={layout.foot}>
          <View style={[styles.caption, layout.caption]}>
            <Caption reading={reading} />
          </View>
          <Controls reading={reading} isCompact={!isUpright} />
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
  caption: { marginHorizontal: SPACE.small, borderRadius: RADIUS.medium, backgroundColor: SCRIM },
});

const AT_BOTTOM = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'box-none',
} as const;

const upright = StyleSheet.create({
  roomForButtons: { height: SMALLEST_TARGET - SPACE.small },
  stage: { flexShrink: 1 },
  // The caption has no say in this, so that the film keeps its size. A long one rises over it.
  roomBelow: { height: 190, flexGrow: 1 },
  foot: { ...AT_BOTTOM, minHeight: '100%' },
  caption: { marginVertical: 'auto' },
});

const sideways = StyleSheet.create({
  stage: { flex: 1 },
  roomBelow: AT_BOTTOM,
  foot: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  caption: { flex: 1, marginVertical: SPACE.small },
});
