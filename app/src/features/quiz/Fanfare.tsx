import { MAX_STARS } from '@story/core';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import { art, Art } from '../../ui/Art.tsx';
import { CONFETTI_COLORS } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { MovingView } from './MovingView.tsx';

const STAR_INTERVAL_MS = 280;
const SIDE_STAR_SIZE = 88;
const MIDDLE_STAR_SIZE = 120;
export const SHORT_SCREEN_SCALE = 0.65;

const PIECES_PER_COLOR = 7;
const CONFETTI_FALL_MS = 3200;
const CONFETTI_SPREAD_MS = 1400;
const PIECE_SIZE = 14;

interface PopInProps {
  delayMs: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs into view. With reduced motion, Reanimated shows it at once. */
export function PopIn({ delayMs, style, children }: PopInProps): ReactNode {
  return (
    <MovingView
      from={{ scale: 0, rotate: '-25deg' }}
      animate={{ scale: 1, rotate: '0deg' }}
      transition={{ type: 'spring', delay: delayMs, mass: 1, damping: 13, stiffness: 160 }}
      style={style}
    >
      {children}
    </MovingView>
  );
}

export function Stars({ count }: { count: number }): ReactNode {
  const words = useWords();
  const scale = useScreenShape().isShort ? SHORT_SCREEN_SCALE : 1;
  return (
    <View accessible role="img" aria-label={words('quiz.stars', { count })} style={styles.stars}>
      {range(MAX_STARS).map((place) => (
        <PopIn key={place} delayMs={(place + 1) * STAR_INTERVAL_MS}>
          <Art
            source={art.illustrations[place < count ? 'star' : 'star-empty']}
            width={scale * (place === 1 ? MIDDLE_STAR_SIZE : SIDE_STAR_SIZE)}
          />
        </PopIn>
      ))}
    </View>
  );
}

/** Scraps of coloured paper that fall once. */
export function Confetti(): ReactNode {
  const { random } = useServices();
  const { width, height } = useScreenShape();
  // Out of sight even if the phone is turned afterwards.
  const floor = Math.max(width, height) + PIECE_SIZE;
  const [pieces] = useState(() =>
    CONFETTI_COLORS.flatMap((color) =>
      range(PIECES_PER_COLOR).map(() => ({ color, across: random(), lateness: random() })),
    ),
  );

  if (useReducedMotion()) return null;
  return (
    <View style={styles.confetti}>
      {pieces.map(({ color, across, lateness }, index) => (
        <MovingView
          key={index}
          from={{ translateY: -2 * PIECE_SIZE, rotate: '0deg' }}
          animate={{ translateY: floor, rotate: `${(lateness - 0.5) * 1800}deg` }}
          transition={{
            type: 'timing',
            duration: CONFETTI_FALL_MS,
            delay: lateness * CONFETTI_SPREAD_MS,
          }}
          style={[styles.piece, { left: `${across * 100}%`, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  confetti: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    width: PIECE_SIZE,
    height: PIECE_SIZE,
    borderTopLeftRadius: PIECE_SIZE,
    borderBottomRightRadius: PIECE_SIZE,
  },
});
