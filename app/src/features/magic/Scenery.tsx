import type { Box, FilmPage, MediaPath } from '@story/core';
import { mediaOfFilmPage, viewAt, type Moment, type Size } from '@story/core/magic';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Pieces } from './Pieces.tsx';
import { layerStyle, STAGE_BOX } from './pieceStyle.ts';

interface SceneryProps {
  page: FilmPage;
  moment: DerivedValue<Moment>;
  size: Size;
  onLoaded: () => void;
}

/** One page of a film, as the camera sees it. */
export function Scenery({ page, moment, size, onLoaded }: SceneryProps): ReactNode {
  const { shot, subject, layers } = page;
  const view = useDerivedValue(() => viewAt({ shot, subject }, moment.get(), size));
  const [awaited] = useState(() => new Set(mediaOfFilmPage(page)));
  const onImageLoaded = useCallback(
    (image: MediaPath) => {
      if (awaited.delete(image) && awaited.size === 0) onLoaded();
    },
    [awaited, onLoaded],
  );

  return layers.map(({ depth, pieces }, index) => (
    <Layer key={index} depth={depth} view={view} size={size}>
      <Pieces pieces={pieces} moment={moment} onImageLoaded={onImageLoaded} />
    </Layer>
  ));
}

interface LayerProps {
  depth: number;
  view: DerivedValue<Box>;
  size: Size;
  children: ReactNode;
}

function Layer({ depth, view, size, children }: LayerProps): ReactNode {
  const moving = useAnimatedStyle(() => layerStyle(depth, view.get(), size));
  return <Animated.View style={[styles.layer, moving]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', ...STAGE_BOX } });
