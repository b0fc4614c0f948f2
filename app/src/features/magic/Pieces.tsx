import type { Piece } from '@story/core';
import { atRest, placingAt, type Moment } from '@story/core/magic';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { pieceStyle, STAGE_BOX } from './pieceStyle.ts';
import type { FilmImages } from './useFilmImages.ts';

const AnimatedImage = Animated.createAnimatedComponent(Image);

interface SharedProps {
  moment: DerivedValue<Moment>;
  images: FilmImages;
}

export const Pieces = memo(function Pieces({
  pieces,
  ...shared
}: { pieces: Piece[] } & SharedProps): ReactNode {
  return pieces.map((piece, index) => <PieceView key={index} piece={piece} {...shared} />);
});

function PieceView({ piece, moment, images }: { piece: Piece } & SharedProps): ReactNode {
  const { motion } = piece;
  const box = 'image' in piece ? piece.box : STAGE_BOX;
  const { moves = [], swings = [] } = motion;
  const shifts = [...moves, ...swings].some(({ channel }) => channel !== 'opacity');
  // Reanimated skips an unchanged opacity, but sends a transform to the view on every frame.
  const changing = useAnimatedStyle(() =>
    shifts
      ? pieceStyle(motion, box, moment.get())
      : { opacity: placingAt(motion, moment.get()).opacity },
  );
  const style = [styles.piece, box, pieceStyle(motion, box, atRest(0)), changing];

  if ('image' in piece) {
    return (
      <AnimatedImage
        source={images.sources[piece.image]}
        cachePolicy="memory"
        contentFit="fill"
        loading="eager"
        onLoad={() => images.markLoaded(piece.image)}
        style={style}
      />
    );
  }
  return (
    <Animated.View style={style}>
      <Pieces pieces={piece.pieces} moment={moment} images={images} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
