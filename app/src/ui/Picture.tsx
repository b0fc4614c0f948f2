import type { MediaPath } from '@story/core';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useFamily } from '../data/contexts.ts';
import { RADIUS, useColors } from './theme.ts';

export const PICTURE_ASPECT_RATIO = 4 / 3;

/** A picture from the library. One that could not be fetched is tried again on reconnecting. */
export function Picture({ path, ...rest }: { path: MediaPath } & ImageProps): ReactNode {
  const { media } = useFamily();
  const { data: source } = useQuery({
    queryKey: ['picture', path],
    queryFn: () => media.load(path),
    initialData: () => media.onPhone(path) ?? undefined,
  });
  // The file is already on the phone, so expo-image need not keep a copy of its own.
  return <Image source={source} cachePolicy="memory" {...rest} />;
}

/** A small cover, for a row of a list. */
export function Thumbnail({ path }: { path: MediaPath }): ReactNode {
  const backgroundColor = useColors().skyCard;
  return (
    <Picture
      path={path}
      style={{
        width: 88,
        aspectRatio: PICTURE_ASPECT_RATIO,
        borderRadius: RADIUS.small,
        backgroundColor,
      }}
    />
  );
}
