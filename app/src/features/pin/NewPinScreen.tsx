import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Text } from '../../ui/Text.tsx';
import { PinPad } from './PinPad.tsx';

/** Sets the first PIN on this phone, or changes it from inside the Parent Area. */
export function NewPinScreen(): ReactNode {
  const words = useWords();
  const navigation = useNavigation();
  const saving = useMutation({ mutationFn: useFamily().pin.set, gcTime: 0 });
  const [first, setFirst] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);

  function enter(digits: string): void {
    setFirst(first === null ? digits : null);
    setDidDiffer(first !== null && digits !== first);
    if (digits !== first) return;
    saving.mutate(digits, { onSuccess: () => navigation.canGoBack() && navigation.goBack() });
  }

  return (
    <Page title={words('pin.title')}>
      <Text aria-live="polite" kind="label" centered>
        {words(first === null ? 'pin.choose' : 'pin.repeat')}
      </Text>
      <PinPad onEntered={enter} />
      <Problem message={didDiffer ? words('pin.differed') : describeFailure(saving.error, words)} />
      <Text color="softInk" centered>
        {words('pin.purpose')}
      </Text>
    </Page>
  );
}
