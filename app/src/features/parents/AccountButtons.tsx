import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFamily, usePhone, useServices } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Confirmation } from '../../ui/Sheet.tsx';

export function ExportButton(): ReactNode {
  const words = useWords();
  const { system } = useServices();
  const { api, sync } = useFamily();
  const exporting = useMutation({
    async mutationFn() {
      await sync();
      await system.shareJson('family-data.json', JSON.stringify(await api.exportData(), null, 2));
    },
  });
  return (
    <>
      <Button
        icon="export"
        label={words('parents.export')}
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Problem message={describeFailure(exporting.error, words)} />
    </>
  );
}

export function DeleteAccountButton(): ReactNode {
  const words = useWords();
  const { session } = usePhone();
  const { api } = useFamily();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      await api.deleteAccount();
      await session.signOut();
    },
  });
  return (
    <>
      <Button
        icon="delete"
        label={words('parents.deleteAccount')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirmation
          question={words('parents.deleteQuestion')}
          consequence={words('parents.deleteConsequence')}
          action={words('parents.confirmDelete')}
          isBusy={deletion.isPending}
          problem={describeFailure(deletion.error, words)}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
