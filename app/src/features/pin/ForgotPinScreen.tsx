import type { ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Text } from '../../ui/Text.tsx';
import { CodeEntry } from '../sign-in/CodeScreen.tsx';
import { useCodeRequest } from '../sign-in/useCodeRequest.ts';

/** Signing in again to the same account clears the PIN. */
export function ForgotPinScreen(): ReactNode {
  const words = useWords();
  const { email } = useFamily().account;
  const codeRequest = useCodeRequest({ resetsPin: true });

  if (codeRequest.isSuccess) return <CodeEntry email={email} resetsPin />;
  return (
    <Page title={words('pin.forgot')}>
      <Text>{words('pin.resetAdvice', { email })}</Text>
      <Problem message={describeFailure(codeRequest.error, words)} />
      <Button
        tone="lamp"
        label={words('signIn.sendCode')}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </Page>
  );
}
