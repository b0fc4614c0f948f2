import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePhone } from '../../data/contexts.ts';
import type { SignInProvider } from '../../device/signInProvider.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { SignInRoutes } from '../../navigation/routes.ts';
import { Problem } from '../../ui/Problem.tsx';

/** `onCodeSent`: the provider's address already has an account, whose owner must agree by code. */
export function ProviderButtons(props: {
  onCodeSent: (code: SignInRoutes['Code']) => void;
}): ReactNode {
  const words = useWords();
  const language = useLanguage();
  const { session, services } = usePhone();
  const signingIn = useMutation({
    async mutationFn(provider: SignInProvider) {
      const reply = await session.signIn.withProvider(provider);
      if (reply === null) return;
      if (reply.kind === 'signed-in') return session.enter(reply);
      await session.signIn.requestCode({ email: reply.email, language });
      props.onCodeSent({ email: reply.email, linkTicket: reply.linkTicket });
    },
  });

  return (
    <>
      {services.signInProviders.map((provider) => (
        <provider.Button
          key={provider.name}
          onPress={() => !signingIn.isPending && signingIn.mutate(provider)}
        />
      ))}
      <Problem message={describeFailure(signingIn.error, words)} />
    </>
  );
}
