import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { failureCodeOf } from './api/failure.ts';
import { useFamily } from './contexts.ts';
import type { Family } from './family.ts';

type Connection = 'online' | 'offline';

const REFRESH_KEY = ['refresh'];
const REFRESH_INTERVAL_MS = 60_000;

function refreshQuery(family: Family): UseQueryOptions<Connection> {
  return {
    queryKey: REFRESH_KEY,
    async queryFn() {
      try {
        await Promise.all([family.sync(), family.library.refreshCatalog()]);
        return 'online';
      } catch (error) {
        if (failureCodeOf(error) === 'offline') return 'offline';
        throw error;
      }
    },
  };
}

/** Syncs at the start, on coming back to the app, on reconnecting, and every minute. */
export function useBackgroundRefresh(): void {
  const family = useFamily();
  useQuery({
    ...refreshQuery(family),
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
