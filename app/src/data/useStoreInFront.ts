import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Like `useStore`, but a covered screen catches up only when it comes to the front again.
 * `freezeOnBlur` does not do this for the screen right below the top one.
 */
export function useStoreInFront<State>(store: StoreApi<State>): State {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopFollowing = store.subscribe(() => navigation.isFocused() && onChange());
      const stopWaiting = navigation.addListener('focus', onChange);
      return () => {
        stopFollowing();
        stopWaiting();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
