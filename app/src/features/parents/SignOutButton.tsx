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
      // If this fails, the warning says so.
      if (await family.records.hasUnsent()) await family.sync().catch(noop);
      const drafts = family.drafts.list.getState();
      if (drafts.some(({ pageClips }) => pageClips.length > 0)) return 'parents.unsentRecording';
      return (await family.records.hasUnsent()) ? 'parents.unsentProgress' : 'parents.allSaved';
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
          consequence={words(lastSync.data)}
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
