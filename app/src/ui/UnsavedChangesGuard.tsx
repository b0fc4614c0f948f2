import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWords } from '../i18n/useWords.ts';
import { Confirmation, CoveredContext } from './Sheet.tsx';

/** Asks before a button, a swipe or Android's back key throws away what was typed. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const words = useWords();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));

  if (!wayOut) return null;
  // It shows over the PIN too, or Back would seem dead there.
  return (
    <CoveredContext value={false}>
      <Confirmation
        question={words('common.discardQuestion')}
        consequence={words('common.discardConsequence')}
        action={words('common.discard')}
        onConfirm={() => navigation.dispatch(wayOut)}
        onCancel={() => setWayOut(null)}
      />
    </CoveredContext>
  );
}
