import * as Apple from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { RADIUS, SMALLEST_TARGET } from '../ui/theme.ts';
import type { SignInProvider } from './signInProvider.ts';

export const appleSignIn: SignInProvider = {
  name: 'apple',
  Button: AppleButton,
  async identify(nonce) {
    try {
      const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
      const { identityToken, authorizationCode } = await Apple.signInAsync({
        nonce,
        requestedScopes,
      });
      if (!identityToken) throw new Error('Apple gave no identity token.');
      return { identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.medium}
      style={{ height: SMALLEST_TARGET }}
      onPress={onPress}
    />
  );
}
