import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FamilyContext, usePhone } from '../data/contexts.ts';
import { useTicking } from '../data/useNow.ts';
import { CodeScreen } from '../features/sign-in/CodeScreen.tsx';
import { EmailScreen } from '../features/sign-in/EmailScreen.tsx';
import { useColors } from '../ui/theme.ts';
import { FamilyNavigator } from './FamilyNavigator.tsx';
import type { SignInRoutes } from './routes.ts';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function RootNavigator(): ReactNode {
  const signedIn = useStore(usePhone().session.store);
  const background = useColors().ground;
  useTicking();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <StatusBar style="light" />
      {signedIn ? (
        <FamilyContext value={signedIn.family}>
          <FamilyNavigator />
        </FamilyContext>
      ) : (
        <SignInNavigator />
      )}
    </NavigationContainer>
  );
}

function SignInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
