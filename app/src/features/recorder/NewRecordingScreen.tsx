import { MAX_NAME_LENGTH, nameProblem, pairWithin, tidyName } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFamily } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/Chip.tsx';
import { Field, TextBox } from '../../ui/Field.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';

export function NewRecordingScreen({
  route: {
    params: { story },
  },
  navigation,
}: ParentScreenProps<'NewRecording'>): ReactNode {
  const words = useWords();
  const { drafts } = useFamily();
  const own = { primary: useLanguage(), second: null };
  const [language, setLanguage] = useState(pairWithin(own, story.languages).primary);
  const [name, setName] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const problem = nameProblem(tidyName(name));
  const beginning = useMutation({
    mutationFn: () => drafts.begin(tidyName(name), story.id, language),
    onSuccess: (draftId) => navigation.replace('Recorder', { story, draftId }),
  });

  function begin(): void {
    setHasTried(true);
    if (!problem) beginning.mutate();
  }

  return (
    <Page title={story.title[language]?.text ?? ''}>
      <Field
        label={words('recorder.name')}
        problem={
          hasTried && problem ? words(`profiles.${problem}`, { most: MAX_NAME_LENGTH }) : undefined
        }
      >
        <TextBox
          label={words('recorder.name')}
          placeholder={words('recorder.nameExamples')}
          value={name}
          onChangeText={setName}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Field>
      <ChipGroup label={words('recorder.language')}>
        <LanguageChips languages={story.languages} chosen={language} onChoose={setLanguage} />
      </ChipGroup>
      <Problem message={describeFailure(beginning.error, words)} />
      <Button
        tone="lamp"
        icon="next"
        label={words('recorder.begin')}
        isBusy={beginning.isPending}
        onPress={begin}
      />
    </Page>
  );
}
