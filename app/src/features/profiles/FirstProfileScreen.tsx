import type { ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Page } from '../../ui/Page.tsx';
import { DeleteAccountButton } from '../parents/AccountButtons.tsx';
import { SignOutButton } from '../parents/SignOutButton.tsx';
import { ProfileFields } from './ProfileFields.tsx';
import { useProfileForm } from './useProfileForm.ts';

/** The Child Profile Editor of a family with no profile yet, which has nowhere to go back to. */
export function FirstProfileScreen(): ReactNode {
  const words = useWords();
  return (
    <Page title={words('profiles.add')}>
      <ProfileFields form={useProfileForm()} />
      <SignOutButton />
      <DeleteAccountButton />
    </Page>
  );
}
