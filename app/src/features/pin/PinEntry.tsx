import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Text } from '../../ui/Text.tsx';
import { PinPad } from './PinPad.tsx';

const COUNTDOWN_TICK_MS = 250;

function watchCountdown(look: () => void): () => void {
  const timer = setInterval(look, COUNTDOWN_TICK_MS);
  return () => clearInterval(timer);
}

/** Asks for the PIN, and counts down after too many wrong ones. */
export function PinEntry({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const words = useWords();
  const { pin } = useFamily();
  const seconds = useSyncExternalStore(watchCountdown, pin.lockSecondsLeft);
  const check = useMutation({ mutationFn: pin.accepts, gcTime: 0 });
  const mistake = check.data === false ? words('pin.wrong') : describeFailure(check.error, words);
  const problem = seconds > 0 ? words('pin.locked', { seconds }) : mistake;

  return (
    <>
      <Text aria-live="polite" kind="label" color={problem ? 'wrong' : 'ink'} centered>
        {problem ?? words('pin.enter')}
      </Text>
      <PinPad
        isLocked={seconds > 0}
        onEntered={(digits) =>
          check.mutate(digits, { onSuccess: (isRight) => isRight && onUnlocked() })
        }
      />
    </>
  );
}
