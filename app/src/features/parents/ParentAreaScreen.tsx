import { MAX_CHILDREN } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily, usePhone } from '../../data/contexts.ts';
import { useIsPremium } from '../../data/useAccess.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import type { ParentScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ChipGroup } from '../../ui/Chip.tsx';
import { Field } from '../../ui/Field.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { LanguageChips } from '../../ui/LanguageChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Page } from '../../ui/Page.tsx';
import { Text } from '../../ui/Text.tsx';
import { LegalLinks } from '../legal/LegalLinks.tsx';
import { NotificationToggles } from '../notifications/NotificationToggles.tsx';
import { DeleteAccountButton, ExportButton } from './AccountButtons.tsx';
import { ChildCard } from './ChildCard.tsx';
import { SignOutButton } from './SignOutButton.tsx';

const ROW_ICON_SIZE = 32;

export function ParentAreaScreen({ navigation }: ParentScreenProps<'ParentArea'>): ReactNode {
  const words = useWords();
  const family = useFamily();
  const children = useStore(family.children);
  const { plan } = useStore(family.grants).entitlement;
  const isPremium = useIsPremium();
  return (
    <Page title={words('parents.title')}>
      {children.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      {children.length < MAX_CHILDREN && (
        <Button
          icon="add"
          label={words('profiles.add')}
          onPress={() => navigation.navigate('ProfileEditor', {})}
        />
      )}
      <ListRow
        picture={<Icon name="crown" color="lampEdge" size={ROW_ICON_SIZE} />}
        title={words('parents.subscription')}
        detail={words(`paywall.${isPremium ? plan : 'none'}`)}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        picture={<Icon name="microphone" color="lampEdge" size={ROW_ICON_SIZE} />}
        title={words('recorder.title')}
        detail={words('paywall.microphone')}
        onPress={() => navigation.navigate('Recordings')}
      />
      <NotificationToggles />
      <ParentLanguageChoice />
      <Field label={words('parents.account')}>
        <Text color="softInk">{family.account.email}</Text>
        <Button
          icon="key"
          label={words('pin.change')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ExportButton />
        <SignOutButton />
        <DeleteAccountButton />
      </Field>
      <LegalLinks documents={['privacy', 'terms', 'credits']} />
    </Page>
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
