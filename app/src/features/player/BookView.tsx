import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PictureSpread } from '../../ui/PictureSpread.tsx';
import { Controls } from './Controls.tsx';
import { PageSwipe } from './PageSwipe.tsx';
import { PageText } from './PageText.tsx';
import type { Reading } from './reading/reading.ts';

/** Read Mode and Play Mode: a page's picture with all of its lines. */
export function BookView({ reading }: { reading: Reading }): ReactNode {
  return (
    <PageSwipe onTurn={(by) => reading.playback.send({ kind: 'page-turned', by })}>
      <OpenPage reading={reading}>
        <Controls reading={reading} />
      </OpenPage>
    </PageSwipe>
  );
}

/** The controls come in as children, so that a page turn does not render them again. */
function OpenPage({ reading, children }: { reading: Reading; children: ReactNode }): ReactNode {
  const page = useStore(reading.playback.queue, (state) => state.pages[state.pageIndex]);

  if (!page) return null;
  return (
    <PictureSpread picture={page.picture}>
      <PageText page={page} reading={reading} />
      {children}
    </PictureSpread>
  );
}
