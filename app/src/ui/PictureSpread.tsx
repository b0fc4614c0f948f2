import type { MediaPath } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, PICTURE_ASPECT_RATIO } from './Picture.tsx';
import { SPACE, useColors } from './theme.ts';
import { useScreenShape } from './useScreenShape.ts';

/** A picture with its text: below it on an upright screen, beside it on one held sideways. */
export function PictureSpread(props: { picture: MediaPath; children: ReactNode }): ReactNode {
  const { sky } = useColors();
  const { isSideways } = useScreenShape();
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
export function OverPicture(props: { isFullWidth?: boolean; children: ReactNode }): ReactNode {
  const isBesideText = useScreenShape().isSideways && !props.isFullWidth;
  return (
    <View style={[styles.corners, { width: isBesideText ? '50%' : '100%' }]}>{props.children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  corners: {
    position: 'absolute',
    // Over Magic Mode's awning too.
    zIndex: 2,
    top: 0,
    padding: SPACE.small,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
