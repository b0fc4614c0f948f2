import type { Avatar as AvatarId } from '@story/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { art } from '../../assets/bundle/art.ts';
import { useColors, type ColorName } from './theme.ts';

export { art };

interface ArtProps {
  source: number;
  width: number;
  height?: number;
}

/** One of the app's own drawings. It is decoration, which screen readers pass over. */
export function Art({ source, width, height = width }: ArtProps): ReactNode {
  return <Image source={source} contentFit="contain" style={{ width, height }} />;
}

interface AvatarProps {
  avatar: AvatarId;
  size: number;
  frame?: ColorName;
}

/** A child's animal, standing in an arch like a lamp in its niche. */
export function Avatar({ avatar, size, frame = 'lamp' }: AvatarProps): ReactNode {
  const colors = useColors();
  const borderWidth = Math.round(size / 24);
  const arch = {
    borderWidth,
    borderColor: colors[frame],
    borderRadius: size / 8,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
  };
  return (
    <View style={[arch, { overflow: 'hidden' }]}>
      <Art source={art.avatars[avatar]} width={size - 2 * borderWidth} />
    </View>
  );
}
