import type { ReactNode } from 'react';
import { InParentLanguage } from '../../i18n/InParentLanguage.tsx';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { PinEntry } from './PinEntry.tsx';

interface PinSheetProps {
  onUnlocked: () => void;
  onClose: () => void;
}

/** Asks a parent to allow one thing on a child's screen, and closes either way. */
export function PinSheet({ onUnlocked, onClose }: PinSheetProps): ReactNode {
  const words = useWords();

  function unlock(): void {
    onClose();
    onUnlocked();
  }

  return (
    <Sheet title={words('story.askGrownUp')} onClose={onClose}>
      <InParentLanguage>
        <PinEntry onUnlocked={unlock} />
      </InParentLanguage>
      <Button label={words('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
