import type { MediaPath } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture, PICTURE_ASPECT_RATIO } from './Picture.tsx';
import { SPACE, useColors } from './theme.ts';

/** A picture with its text: below it on an upright screen, beside it on one held sideways. */
export function PictureSpread(props: { picture: MediaPath; children: ReactNode }): ReactNode {
  const { sky } = useColors();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  return (
    <View style={[styles.fill, { flexDirection: isSideways ? 'row' : 'column' }]}>
      <View style={[isSideways ? styles.fill : styles.above, { backgroundColor: sky }]}>
        <Picture path={props.picture} contentFit="contain" style={styles.fill} />
      </View>
      <View style={styles.fill}>{props.children}</View>
    </View>
  );
}

/** Round buttons in the top corners of a screen that starts with a picture. */
export function OverPicture({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.corners}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  corners: {
    position: 'absolute',
    // Over Magic Mode's awning too.
    zIndex: 2,
    top: SPACE.small,
    right: SPACE.small,
    left: SPACE.small,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
