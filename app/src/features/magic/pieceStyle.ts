import type { Box, Motion } from '@story/core';
import { parallaxOf, placingAt, STAGE, type Moment, type Size } from '@story/core/magic';
import type { ViewStyle } from 'react-native';

/** Where a view that holds other pieces is laid out. They may lie outside it. */
export const STAGE_BOX: Box = { left: 0, top: 0, ...STAGE };

/** A view turns about its middle, so it is shifted to the pivot and back. */
export function pieceStyle(
  motion: Motion,
  box: Box,
  moment: Moment,
): Pick<ViewStyle, 'opacity' | 'transform'> {
  'worklet';
  const { x, y, turn, size, across, stretch, opacity } = placingAt(motion, moment);
  const toPivotX = (motion.pivot?.[0] ?? 0) - (box.left + box.width / 2);
  const toPivotY = (motion.pivot?.[1] ?? 0) - (box.top + box.height / 2);
  return {
    opacity,
    transform: [
      { translateX: x + toPivotX },
      { translateY: y + toPivotY },
      { scaleX: size * across },
      { scaleY: size * stretch },
      { rotate: `${turn.toFixed(3)}deg` },
      { translateX: -toPivotX },
      { translateY: -toPivotY },
    ],
  };
}

/** Brings the camera's view of a layer into the frame. */
export function layerStyle(depth: number, view: Box, frame: Size): Pick<ViewStyle, 'transform'> {
  'worklet';
  const scale = frame.width / view.width;
  const { x, across } = parallaxOf(depth, view);
  const middleX = STAGE.width / 2;
  const middleY = STAGE.height / 2;
  return {
    transform: [
      { translateX: (middleX + x - view.left) * scale - middleX },
      { translateY: (middleY - view.top) * scale - middleY },
      { scaleX: scale * across },
      { scaleY: scale },
    ],
  };
}
