import { AVATARS, NO_RULES, tidyName, type Avatar, type Child, type Language } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useStore } from 'zustand';
import { useFamily, useServices } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';

export interface ProfileDraft {
  name: string;
  birthYear: number | null;
  avatar: Avatar;
  primary: Language;
  second: Language | null;
}

export interface ProfileForm {
  control: Control<ProfileDraft>;
  save: () => void;
  isSaving: boolean;
  isSaved: boolean;
  isEdited: boolean;
  problem: string | undefined;
}

/** Edits a child's profile, or makes a new one. */
export function useProfileForm(child?: Child): ProfileForm {
  const words = useWords();
  const family = useFamily();
  const [newChildId] = useState(useServices().newId);
  const blank = useBlankDraft();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: child ? draftOf(child) : blank,
  });
  const saving = useMutation({
    mutationFn: (saved: Child) =>
      family.change((api) => (child ? api.updateChild(saved) : api.addChild(saved))),
  });

  const submit = handleSubmit(({ name, birthYear, avatar, primary, second }) => {
    if (birthYear === null) return;
    saving.mutate({
      id: newChildId,
      ...NO_RULES,
      ...child,
      name: tidyName(name),
      birthYear,
      avatar,
      languages: { primary, second },
    });
  });

  // The field at fault may be scrolled out of sight, so the Save button points to it.
  const hasMistakes = Object.keys(formState.errors).length > 0;
  return {
    control,
    save: () => void submit(),
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    isEdited: formState.isDirty,
    problem: hasMistakes ? words('profiles.seeAbove') : describeFailure(saving.error, words),
  };
}

function useBlankDraft(): ProfileDraft {
  const taken = useStore(useFamily().children).map((sibling) => sibling.avatar);
  const avatar = AVATARS.find((candidate) => !taken.includes(candidate)) ?? AVATARS[0];
  return { name: '', birthYear: null, avatar, primary: useLanguage(), second: null };
}

function draftOf({ name, birthYear, avatar, languages }: Child): ProfileDraft {
  return { name, birthYear, avatar, ...languages };
}
