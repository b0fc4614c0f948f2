import type { Piece } from '@story/core';
import type { Moment } from '@story/core/magic';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Picture } from '../../ui/Picture.tsx';
import { pieceStyle, STAGE_BOX } from './pieceStyle.ts';

const AnimatedPicture = Animated.createAnimatedComponent(Picture);

interface SharedProps {
  moment: DerivedValue<Moment>;
  onImageLoaded: (image: string) => void;
}

export const Pieces = memo(function Pieces({
  pieces,
  ...shared
}: { pieces: Piece[] } & SharedProps): ReactNode {
  return pieces.map((piece, index) => <PieceView key={index} piece={piece} {...shared} />);
});

function PieceView({ piece, moment, onImageLoaded }: { piece: Piece } & SharedProps): ReactNode {
  const { motion } = piece;
  const box = 'image' in piece ? piece.box : STAGE_BOX;
  const moving = useAnimatedStyle(() => pieceStyle(motion, box, moment.get()));
  const style = [styles.piece, box, moving];

  if ('image' in piece) {
    return (
      <AnimatedPicture
        path={piece.image}
        contentFit="fill"
        loading="eager"
        onLoad={() => onImageLoaded(piece.image)}
        style={style}
      />
    );
  }
  return (
    <Animated.View style={style}>
      <Pieces pieces={piece.pieces} moment={moment} onImageLoaded={onImageLoaded} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
