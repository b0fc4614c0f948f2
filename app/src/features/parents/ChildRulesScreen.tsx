import type { Child } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard.tsx';
import { BedtimeRule, LearningRules, LimitRule } from './Rules.tsx';

export function ChildRulesScreen({
  route,
  navigation,
}: ParentScreenProps<'ChildRules'>): ReactNode {
  const words = useWords();
  const family = useFamily();
  const [child, setChild] = useState(route.params.child);
  const saving = useMutation({ mutationFn: () => family.change((api) => api.updateChild(child)) });
  const onChange = (change: Partial<Child>): void => setChild({ ...child, ...change });

  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  return (
    <Page title={child.name}>
      <LimitRule child={child} onChange={onChange} />
      <BedtimeRule child={child} onChange={onChange} />
      <LearningRules child={child} onChange={onChange} />
      <Problem message={describeFailure(saving.error, words)} />
      <Button
        tone="lamp"
        label={words('profiles.save')}
        isBusy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      <UnsavedChangesGuard hasChanges={!isEqual(child, route.params.child) && !saving.isSuccess} />
    </Page>
  );
}
