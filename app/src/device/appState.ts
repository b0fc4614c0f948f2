import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that stops listening. */
export function whenAppBecomes(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
