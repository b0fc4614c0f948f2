import type { MotiProps } from 'moti';
import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type MovingViewProps = MotiProps<ViewStyle> & Pick<ViewProps, 'style' | 'children'>;

/** MotiView without its exit animations, which would bring all of Framer Motion into the app. */
export function MovingView({ style, children, ...movement }: MovingViewProps): ReactNode {
  const moving = useMotify<ViewStyle>(movement);
  return <Animated.View style={[style, moving.style]}>{children}</Animated.View>;
}
