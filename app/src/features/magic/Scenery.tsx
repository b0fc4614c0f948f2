import type { Box, FilmPage } from '@story/core';
import { viewAt, type Moment, type Size } from '@story/core/magic';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Pieces } from './Pieces.tsx';
import { layerStyle, STAGE_BOX } from './pieceStyle.ts';
import type { FilmImages } from './useFilmImages.ts';

interface SceneryProps {
  page: FilmPage;
  moment: DerivedValue<Moment>;
  size: Size;
  images: FilmImages;
}

/** One page of a film, as the camera sees it. */
export function Scenery({ page, moment, size, images }: SceneryProps): ReactNode {
  const { shot, subject, layers } = page;
  const view = useDerivedValue(() => viewAt({ shot, subject }, moment.get(), size));
  return layers.map(({ depth, pieces }, index) => (
    <Layer key={index} depth={depth} view={view} size={size}>
      <Pieces pieces={pieces} moment={moment} images={images} />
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
