import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../data/contexts.ts';

export function useAwakeScreen(): void {
  const { display } = useServices();
  useEffect(() => {
    // Android refuses both calls once the app's window is gone, when neither matters any more.
    display.keepAwake().catch(noop);
    return () => void display.letSleep().catch(noop);
  }, [display]);
}
