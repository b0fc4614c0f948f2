import { QueryClientProvider, useMutation } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneContext } from './data/contexts.ts';
import { languageOfPhone, openPhone, type Phone } from './data/phone.ts';
import { createQueryClient } from './data/queryClient.ts';
import type { Services } from './device/services.ts';
import { InParentLanguage } from './i18n/InParentLanguage.tsx';
import { LanguageContext } from './i18n/useWords.ts';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { FailureNotice } from './ui/Notice.tsx';
import { Screen } from './ui/Screen.tsx';
import { FONT_FILES } from './ui/fontFiles.ts';

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const queries = createQueryClient(services.network);
  // Android can mount the app again in a process that is still running.
  let phone: Phone | undefined;
  const openOnce = async (): Promise<Phone> => (phone ??= await openPhone(services, queries));

  return function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryClientProvider client={queries}>
            <Launch services={services} open={openOnce} />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

/** Holds the splash screen until the fonts and what is saved on the phone have loaded. */
function Launch({ services, open }: { services: Services; open: () => Promise<Phone> }): ReactNode {
  const {
    data,
    error,
    mutate: launch,
  } = useMutation({
    mutationFn: () => Promise.all([open(), loadFonts(FONT_FILES)]),
    onSettled: () => SplashScreen.hide(),
  });
  useEffect(launch, [launch]);

  return (
    <LanguageContext value={languageOfPhone(services)}>
      <ErrorBoundary FallbackComponent={Crashed}>
        {data && <Launched phone={data[0]} />}
        {error && <Crashed error={error} resetErrorBoundary={() => launch()} />}
      </ErrorBoundary>
    </LanguageContext>
  );
}

function Launched({ phone }: { phone: Phone }): ReactNode {
  return (
    <PhoneContext value={phone}>
      <InParentLanguage>
        <RootNavigator />
      </InParentLanguage>
    </PhoneContext>
  );
}

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <FailureNotice error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
