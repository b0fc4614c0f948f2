import type { FilmPage, MediaPath } from '@story/core';
import { mediaOfFilmPage } from '@story/core/magic';
import { useQuery } from '@tanstack/react-query';
import { zipObject } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useFamily } from '../../data/contexts.ts';
import type { MediaSource } from '../../device/files.ts';

export interface FilmImages {
  sources: Record<MediaPath, MediaSource>;
  markLoaded: (path: MediaPath) => void;
}

/** `images` is there once every file is on the phone, and `isLoaded` once each has been decoded. */
export function useFilmImages(page: FilmPage): { images: FilmImages | null; isLoaded: boolean } {
  const { media } = useFamily();
  const paths = useMemo(() => mediaOfFilmPage(page), [page]);
  const { data: sources } = useQuery({
    queryKey: ['film-images', paths],
    queryFn: async () => zipObject(paths, await Promise.all(paths.map(media.load))),
    // The phone may clear its cache before this page is seen again.
    gcTime: 0,
  });
  const [isLoaded, setLoaded] = useState(false);

  const images = useMemo(() => {
    if (!sources) return null;
    const awaited = new Set(Object.keys(sources));
    function markLoaded(path: MediaPath): void {
      awaited.delete(path);
      if (awaited.size === 0) setLoaded(true);
    }
    return { sources, markLoaded };
  }, [sources]);

  return { images, isLoaded };
}
