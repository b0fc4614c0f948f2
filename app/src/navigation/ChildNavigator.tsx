import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChildContext, useFamily } from '../data/contexts.ts';
import { useIsBedtime } from '../data/useBedtime.ts';
import { LightsOutScreen } from '../features/lights-out/LightsOutScreen.tsx';
import { OpensTappedStory } from '../features/notifications/OpensTappedStory.tsx';
import { PaywallScreen } from '../features/paywall/PaywallScreen.tsx';
import { PlayerScreen } from '../features/player/PlayerScreen.tsx';
import { CelebrationScreen } from '../features/quiz/CelebrationScreen.tsx';
import { QuizScreen } from '../features/quiz/QuizScreen.tsx';
import { StoryDetailScreen } from '../features/story/StoryDetailScreen.tsx';
import { MyWordsScreen } from '../features/words/MyWordsScreen.tsx';
import { WordGameScreen } from '../features/words/WordGameScreen.tsx';
import { LanguageContext } from '../i18n/useWords.ts';
import { BEDTIME, PaletteContext } from '../ui/theme.ts';
import { useHush } from '../voice/useHush.ts';
import type { ChildRoutes, FamilyScreenProps } from './routes.ts';
import { TabNavigator } from './TabNavigator.tsx';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<ChildRoutes>();

export function ChildNavigator({ route, navigation }: FamilyScreenProps<'Child'>): ReactNode {
  const child = useStore(useFamily().children).find(({ id }) => id === route.params.childId);

  useEffect(() => {
    // The profile was deleted on another phone.
    if (!child) navigation.popTo('ProfilePicker');
  }, [child, navigation]);

  if (!child) return null;
  return (
    <ChildContext value={child}>
      <LanguageContext value={child.languages.primary}>
        <ChildScreens />
      </LanguageContext>
    </ChildContext>
  );
}

function ChildScreens(): ReactNode {
  const isBedtime = useIsBedtime();
  useHush(isBedtime);
  return (
    <PaletteContext value={isBedtime ? BEDTIME : null}>
      <Stack.Navigator
        screenOptions={useStackOptions()}
        screenLayout={({ children }) => <OpensTappedStory>{children}</OpensTappedStory>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ freezeOnBlur: true }} />
        <Stack.Screen
          name="StoryDetail"
          component={StoryDetailScreen}
          options={{ freezeOnBlur: true }}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="MyWords" component={MyWordsScreen} />
        {/* Here a swipe turns the page, so it must not also leave the story. */}
        <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen name="Celebration" component={CelebrationScreen} />
          <Stack.Screen name="LightsOut" component={LightsOutScreen} />
          <Stack.Screen name="WordGame" component={WordGameScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </PaletteContext>
  );
}
