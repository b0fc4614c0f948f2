import {
  AVATARS,
  MAX_NAME_LENGTH,
  nameProblem,
  repeatsLanguage,
  tidyName,
  yearOf,
} from '@story/core';
import { range, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useToday } from '../../data/useNow.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Avatar } from '../../ui/Art.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { Field, TextBox } from '../../ui/Field.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import type { ProfileForm } from './useProfileForm.ts';

type InputProps = Pick<ProfileForm, 'control'>;

// A little wider than the stories' own ages, for younger and older siblings.
const OFFERED_AGES = range(2, 14);
const AVATAR_SIZE = 76;

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const words = useWords();
  return (
    <>
      <NameInput control={form.control} />
      <AvatarInput control={form.control} />
      <BirthYearInput control={form.control} />
      <PrimaryLanguageInput control={form.control} />
      <SecondLanguageInput control={form.control} />
      <Problem message={form.problem} />
      <Button
        tone="lamp"
        label={words('profiles.save')}
        isBusy={form.isSaving}
        onPress={form.save}
      />
    </>
  );
}

function NameInput({ control }: InputProps): ReactNode {
  const words = useWords();
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: {
      validate(typed) {
        const problem = nameProblem(tidyName(typed));
        return !problem || words(`profiles.${problem}`, { most: MAX_NAME_LENGTH });
      },
    },
  });
  return (
    <Field label={words('profiles.name')} problem={fieldState.error?.message}>
      <TextBox
        label={words('profiles.name')}
        value={field.value}
        onChangeText={field.onChange}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Field>
  );
}

function AvatarInput({ control }: InputProps): ReactNode {
  const words = useWords();
  const { field } = useController({ control, name: 'avatar' });
  return (
    <ChipGroup label={words('profiles.avatar')}>
      {AVATARS.map((avatar) => {
        const isChosen = avatar === field.value;
        return (
          <Touchable
            key={avatar}
            role="radio"
            aria-label={words(`profiles.${avatar}`)}
            aria-checked={isChosen}
            onPress={() => field.onChange(avatar)}
          >
            <Avatar avatar={avatar} size={AVATAR_SIZE} frame={isChosen ? 'lampEdge' : 'edge'} />
            {isChosen && <CornerMark icon="check" tone="lamp" />}
          </Touchable>
        );
      })}
    </ChipGroup>
  );
}

function BirthYearInput({ control }: InputProps): ReactNode {
  const words = useWords();
  const thisYear = yearOf(useToday());
  const { field, fieldState } = useController({
    control,
    name: 'birthYear',
    rules: { required: words('profiles.birthYearMissing') },
  });
  const offered = OFFERED_AGES.map((age) => thisYear - age);
  const years = field.value === null ? offered : union(offered, [field.value]);
  return (
    <ChipGroup label={words('profiles.birthYear')} problem={fieldState.error?.message}>
      {years.map((year) => (
        <Chip
          key={year}
          label={String(year)}
          isChosen={year === field.value}
          onPress={() => field.onChange(year)}
        />
      ))}
    </ChipGroup>
  );
}

function PrimaryLanguageInput({ control }: InputProps): ReactNode {
  const words = useWords();
  const { field } = useController({ control, name: 'primary', rules: { deps: 'second' } });
  return (
    <ChipGroup label={words('profiles.primaryLanguage')}>
      <LanguageChips chosen={field.value} onChoose={field.onChange} />
    </ChipGroup>
  );
}

function SecondLanguageInput({ control }: InputProps): ReactNode {
  const words = useWords();
  const { field, fieldState } = useController({
    control,
    name: 'second',
    rules: {
      validate: (second, { primary }) =>
        !repeatsLanguage({ primary, second }) || words('profiles.sameLanguage'),
    },
  });
  return (
    <ChipGroup label={words('profiles.secondLanguage')} problem={fieldState.error?.message}>
      <Chip
        label={words('profiles.none')}
        isChosen={field.value === null}
        onPress={() => field.onChange(null)}
      />
      <LanguageChips chosen={field.value} onChoose={field.onChange} />
    </ChipGroup>
  );
}
