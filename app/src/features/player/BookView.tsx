import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PictureSpread } from '../../ui/PictureSpread.tsx';
import { Controls } from './Controls.tsx';
import { PageSwipe } from './PageSwipe.tsx';
import { PageText } from './PageText.tsx';
import type { Reading } from './reading/reading.ts';

/** Read Mode and Play Mode: a page's picture with all of its lines. */
export function BookView({ reading }: { reading: Reading }): ReactNode {
  const { queue, send } = reading.playback;
  const pageIndex = useStore(queue, (state) => state.pageIndex);
  const page = useStore(queue, (state) => state.pages[state.pageIndex]);

  if (!page) return null;
  return (
    <PageSwipe onTurn={(by) => send({ kind: 'page-turned', by })}>
      <PictureSpread picture={page.picture}>
        <PageText key={pageIndex} page={page} reading={reading} />
        <Controls reading={reading} />
      </PictureSpread>
    </PageSwipe>
  );
}
