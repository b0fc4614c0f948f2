import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { failureCodeOf } from './api/failure.ts';
import { useFamily } from './contexts.ts';
import type { Family } from './family.ts';

type Connection = 'online' | 'offline';

const REFRESH_KEY = ['refresh'];
const REFRESH_INTERVAL_MS = 60_000;

export async function refresh(family: Family): Promise<Connection> {
  try {
    await Promise.all([family.sync(), family.library.refreshCatalog()]);
    // These can be slow. Each keeps its own state, and is tried again at the next refresh.
    void Promise.allSettled([
      family.purchases.deliverWaiting(),
      family.drafts.uploadWaiting(),
      family.dictionary.complete(),
      recordConsent(family),
    ]);
    return 'online';
  } catch (error) {
    if (failureCodeOf(error) === 'offline') return 'offline';
    throw error;
  } finally {
    await family.downloads.tend(family.library.catalog.getState().stories);
  }
}

async function recordConsent({ agreedPolicy, settings, change }: Family): Promise<void> {
  const agreed = agreedPolicy.store.getState();
  // Versions are dates, so they sort as text.
  if (agreed <= (settings.getState()?.consent?.policyVersion ?? '')) return;
  await change(async (api) => ({ settings: await api.giveConsent(agreed) }));
}

function refreshQuery(family: Family): UseQueryOptions<Connection> {
  return { queryKey: REFRESH_KEY, queryFn: () => refresh(family) };
}

/** Syncs at the start, on coming back to the app, on reconnecting, and every minute. */
export function useBackgroundRefresh(): void {
  useQuery({
    ...refreshQuery(useFamily()),
    refetchInterval: REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useRefreshNow(): () => void {
  const queries = useQueryClient();
  return useCallback(() => void queries.invalidateQueries({ queryKey: REFRESH_KEY }), [queries]);
}

/** Whether the last refresh failed to reach the server. */
export function useIsOffline(): boolean {
  return useQuery({ ...refreshQuery(useFamily()), enabled: false }).data === 'offline';
}
