import type { SignInProvider } from '@story/app/src/device/signInProvider.ts';
import { Button } from '@story/app/src/ui/Button.tsx';
import type { Provider } from '@story/core';
import { sandboxIdentityToken } from '../sandboxIdentity.ts';

const LABELS = { apple: 'Apple (sandbox)', google: 'Google (sandbox)' };

/** A provider that vouches for one parent without asking anything. */
export function sandboxSignIn(
  name: Provider,
  email = `${name}-parent@example.com`,
): SignInProvider {
  return {
    name,
    Button: ({ onPress }) => <Button label={LABELS[name]} onPress={onPress} />,
    identify: async (nonce) => ({
      identityToken: sandboxIdentityToken({ subject: email, email, nonce }),
    }),
  };
}
