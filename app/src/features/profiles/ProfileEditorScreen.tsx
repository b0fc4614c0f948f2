import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Page } from '../../ui/Page.tsx';
import { Confirmation } from '../../ui/Sheet.tsx';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard.tsx';
import { ProfileFields } from './ProfileFields.tsx';
import { useProfileForm } from './useProfileForm.ts';

export function ProfileEditorScreen({
  route,
  navigation,
}: ParentScreenProps<'ProfileEditor'>): ReactNode {
  const { child } = route.params;
  const words = useWords();
  const family = useFamily();
  const form = useProfileForm(child);
  const deletion = useMutation({
    mutationFn: (id: string) => family.change((api) => api.deleteChild(id)),
  });
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  const isDone = form.isSaved || deletion.isSuccess;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <Page title={child?.name ?? words('profiles.add')}>
      <ProfileFields form={form} />
      {child && (
        <Button
          icon="delete"
          label={words('profiles.delete')}
          onPress={() => setIsAskingToDelete(true)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.isEdited && !isDone} />
      {child && isAskingToDelete && !isDone && (
        <Confirmation
          question={words('profiles.deleteQuestion')}
          consequence={words('profiles.deleteConsequence', { name: child.name })}
          action={words('common.delete')}
          isBusy={deletion.isPending}
          problem={describeFailure(deletion.error, words)}
          onConfirm={() => deletion.mutate(child.id)}
          onCancel={() => setIsAskingToDelete(false)}
        />
      )}
    </Page>
  );
}
