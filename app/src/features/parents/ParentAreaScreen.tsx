import { languagesOf, MAX_CHILDREN } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily, usePhone } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { nameLanguages } from '../../i18n/languageNames.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { FamilyScreenProps } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Art.tsx';
import { TitleAwning } from '../../ui/Awning.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/Chip.tsx';
import { Field } from '../../ui/Field.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export function ParentAreaScreen({ navigation }: FamilyScreenProps<'ParentArea'>): ReactNode {
  const words = useWords();
  const family = useFamily();
  const children = useStore(family.children);
  return (
    <Screen>
      <TitleAwning title={words('parents.title')} onBack={() => navigation.goBack()} />
      <Scroller>
        <OfflineBanner />
        <Column>
          <Field label={words('parents.children')}>
            {children.map((child) => (
              <ListRow
                key={child.id}
                picture={<Avatar avatar={child.avatar} size={56} />}
                title={child.name}
                detail={nameLanguages(languagesOf(child.languages))}
                onPress={() => navigation.navigate('ProfileEditor', { child })}
              />
            ))}
            {children.length < MAX_CHILDREN && (
              <Button
                icon="add"
                label={words('profiles.add')}
                onPress={() => navigation.navigate('ProfileEditor', {})}
              />
            )}
          </Field>
          <ParentLanguageChoice />
          <Field label={words('parents.account')}>
            <Text color="softInk">{family.account.email}</Text>
            <SignOutButton />
          </Field>
        </Column>
      </Scroller>
    </Screen>
  );
}

function ParentLanguageChoice(): ReactNode {
  const words = useWords();
  const language = useLanguage();
  const change = useMutation({ mutationFn: usePhone().parentLanguage.save });
  return (
    <ChipGroup label={words('parents.language')} problem={describeFailure(change.error, words)}>
      <LanguageChips chosen={language} onChoose={change.mutate} />
    </ChipGroup>
  );
}
