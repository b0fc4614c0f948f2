import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { SignOutButton } from '../parents/SignOutButton.tsx';
import { ProfileFields } from './ProfileFields.tsx';
import { useProfileForm } from './useProfileForm.ts';

/** The Child Profile Editor of a family with no profile yet, which has nowhere to go back to. */
export function FirstProfileScreen(): ReactNode {
  const words = useWords();
  const form = useProfileForm();
  return (
    <Screen>
      <TitleAwning title={words('profiles.add')} />
      <Scroller>
        <Column>
          <ProfileFields form={form} />
          <SignOutButton />
        </Column>
      </Scroller>
    </Screen>
  );
}
