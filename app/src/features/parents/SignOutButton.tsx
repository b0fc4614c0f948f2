import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFamily, usePhone } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Confirmation } from '../../ui/Sheet.tsx';

export function SignOutButton(): ReactNode {
  const words = useWords();
  const family = useFamily();
  const signOut = useMutation({ mutationFn: usePhone().session.signOut });
  const lastSync = useMutation({
    async mutationFn() {
      // If this fails, the warning about unsent progress says so.
      if (await family.hasUnsentProgress()) await family.sync().catch(noop);
      return { wouldLoseProgress: await family.hasUnsentProgress() };
    },
  });

  return (
    <>
      <Button
        icon="signOut"
        label={words('parents.signOut')}
        isBusy={lastSync.isPending}
        onPress={() => lastSync.mutate()}
      />
      {lastSync.data && (
        <Confirmation
          question={words('parents.signOutQuestion')}
          consequence={words(
            lastSync.data.wouldLoseProgress ? 'parents.unsentProgress' : 'parents.allSaved',
          )}
          action={words('parents.confirmSignOut')}
          isBusy={signOut.isPending}
          problem={describeFailure(signOut.error, words)}
          onConfirm={() => signOut.mutate()}
          onCancel={lastSync.reset}
        />
      )}
    </>
  );
}
