import type { LocalDay } from '@story/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { whenAppBecomes } from '../device/appState.ts';
import { usePhone } from './contexts.ts';
import type { Minute } from './screenClock.ts';

const LOOK_AT_CLOCK_MS = 5000;

/** Moves the time that all screens share. */
export function useTicking(): void {
  const { update } = usePhone().screenClock;
  useEffect(() => {
    const timer = setInterval(update, LOOK_AT_CLOCK_MS);
    const stopListening = whenAppBecomes('active', update);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [update]);
}

/** Draws the component again only when the answer changes. */
export function useMinute<Answer>(ask: (minute: Minute) => Answer): Answer {
  return useStore(usePhone().screenClock.minute, ask);
}

/** The time to the minute, which a screen that is left open sees change. */
export function useNow(): Date {
  return useMinute((minute) => minute.start);
}

export function useToday(): LocalDay {
  return useMinute((minute) => minute.day);
}
