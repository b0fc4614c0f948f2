import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface PageSwipeProps {
  onTurn: (by: 1 | -1) => void;
  children: ReactNode;
}

// In points. A finger that moves up or down first is scrolling the text.
const SWIPE_START = 16;
const SWIPE_TO_TURN = 56;
const SHARE_OF_FINGER_TRAVEL = 0.3;

/** The page leans after the finger, and turns when it has been pulled far enough. */
export function PageSwipe({ onTurn, children }: PageSwipeProps): ReactNode {
  const lean = useSharedValue(0);
  const leaning = useAnimatedStyle(() => ({ transform: [{ translateX: lean.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onUpdate(({ translationX }) => lean.set(translationX * SHARE_OF_FINGER_TRAVEL))
    .onEnd(({ translationX }, wasReleased) => {
      lean.set(withTiming(0));
      if (wasReleased && Math.abs(translationX) >= SWIPE_TO_TURN) {
        scheduleOnRN(onTurn, translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.page, leaning]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
