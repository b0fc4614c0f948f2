import { isBedtime, isWindingDown, type Child } from '@story/core';
import { useChild } from './contexts.ts';
import { useMinute } from './useNow.ts';

/** Whether it is bedtime for any of these children. */
export function useIsBedtimeFor(children: Child[]): boolean {
  return useMinute(({ start, timeZone }) =>
    children.some(({ bedtime }) => isBedtime(bedtime, start, timeZone)),
  );
}

export function useIsBedtime(): boolean {
  return useIsBedtimeFor([useChild()]);
}

export function useIsWindingDown(): boolean {
  const { bedtime } = useChild();
  return useMinute(({ start, timeZone }) => isWindingDown(bedtime, start, timeZone));
}
