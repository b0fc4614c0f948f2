import { MAX_CLIP_MS } from '@story/core';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useFamily, useServices } from '../../data/contexts.ts';
import type { NewTake } from '../../data/recordings/takes.ts';
import { whenAppBecomes } from '../../device/appState.ts';
import type { Microphone, RunningTake } from '../../device/microphone.ts';

export type TakeState =
  | { status: 'idle' | 'busy' | 'denied' | 'failed' }
  | { status: 'recording'; durationMs: number; level: number };

interface Taker {
  state: StoreApi<TakeState>;
  start: (pageIndex: number) => Promise<void>;
  stop: () => Promise<void>;
}

const METER_INTERVAL_MS = 100;
// The encoder runs on for a moment after it is told to stop.
const STOP_EARLY_MS = 500;
// Anything shorter was a slip of the finger, and must not replace a good take.
const SHORTEST_TAKE_MS = 1000;

function createTaker(microphone: Microphone, keep: (take: NewTake) => Promise<void>): Taker {
  const state = createStore<TakeState>(() => ({ status: 'idle' }));
  const become = (next: TakeState): void => state.setState(next, true);
  let finish: (() => Promise<void>) | null = null;
  let starting = Promise.resolve();

  function meter(take: RunningTake, index: number): void {
    let longestMs = 0;
    const timer = setInterval(() => {
      const { isRecording, durationMs, level } = take.read();
      longestMs = Math.max(longestMs, durationMs);
      become({ status: 'recording', durationMs, level });
      if (!isRecording || durationMs >= MAX_CLIP_MS - STOP_EARLY_MS) void stop();
    }, METER_INTERVAL_MS);
    finish = async () => {
      clearInterval(timer);
      const durationMs = Math.round(Math.max(longestMs, take.read().durationMs));
      const uri = await take.stop();
      if (durationMs >= SHORTEST_TAKE_MS) await keep({ index, durationMs, uri });
    };
    become({ status: 'recording', durationMs: 0, level: 0 });
  }

  async function start(pageIndex: number): Promise<void> {
    become({ status: 'busy' });
    try {
      if (!(await microphone.isAllowed())) {
        // Android's question sends the app to the background, and so brings the PIN back.
        return become({ status: (await microphone.askPermission()) ? 'idle' : 'denied' });
      }
      starting = microphone.start().then((take) => meter(take, pageIndex));
      await starting;
    } catch {
      become({ status: 'failed' });
    }
  }

  async function stop(): Promise<void> {
    // A microphone that is still opening must not be left on.
    await Promise.allSettled([starting]);
    const finishing = finish;
    if (!finishing) return;
    finish = null;
    become({ status: 'busy' });
    await finishing().then(
      () => become({ status: 'idle' }),
      () => become({ status: 'failed' }),
    );
  }

  return { state, start, stop };
}

/** Records a page at a time. A call, the time limit or leaving ends the take and keeps it. */
export function useTake(draftId: string): Omit<Taker, 'state'> & { state: TakeState } {
  const { microphone } = useServices();
  const { drafts } = useFamily();
  const [taker] = useState(() => createTaker(microphone, (take) => drafts.keepPage(draftId, take)));

  useEffect(() => whenAppBecomes('background', () => void taker.stop()), [taker]);
  useEffect(() => () => void taker.stop(), [taker]);

  return { ...taker, state: useStore(taker.state) };
}
