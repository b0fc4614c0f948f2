import type { ReactNode } from 'react';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import type { SignInProvider } from './signInProvider.ts';

export function googleSignIn(clientIds: {
  webClientId: string;
  iosClientId?: string;
}): SignInProvider {
  return {
    name: 'google',
    Button: GoogleButton,
    async identify(nonce) {
      GoogleOneTapSignIn.configure({ ...clientIds, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      return data ? { identityToken: data.idToken } : null;
    },
  };
}

function GoogleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <GoogleSignInButton
      size="wide"
      disabled={false}
      colorScheme="light"
      signInBehavior="none"
      style={{ alignSelf: 'center' }}
      onPress={onPress}
    />
  );
}
