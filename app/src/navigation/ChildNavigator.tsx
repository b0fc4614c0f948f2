import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChildContext, useFamily } from '../data/contexts.ts';
import { PlayerScreen } from '../features/player/PlayerScreen.tsx';
import { CelebrationScreen } from '../features/quiz/CelebrationScreen.tsx';
import { QuizScreen } from '../features/quiz/QuizScreen.tsx';
import { StoryDetailScreen } from '../features/story/StoryDetailScreen.tsx';
import { LanguageContext } from '../i18n/useWords.ts';
import type { ChildRoutes, FamilyScreenProps } from './routes.ts';
import { TabNavigator } from './TabNavigator.tsx';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<ChildRoutes>();

export function ChildNavigator({ route, navigation }: FamilyScreenProps<'Child'>): ReactNode {
  const options = useStackOptions();
  const child = useStore(useFamily().children).find(({ id }) => id === route.params.childId);

  useEffect(() => {
    // The profile was deleted on another phone.
    if (!child) navigation.popTo('ProfilePicker');
  }, [child, navigation]);

  if (!child) return null;
  return (
    <ChildContext value={child}>
      <LanguageContext value={child.languages.primary}>
        <Stack.Navigator screenOptions={options}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ freezeOnBlur: true }} />
          <Stack.Screen name="StoryDetail" component={StoryDetailScreen} />
          {/* Here a swipe turns the page, so it must not also leave the story. */}
          <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Quiz" component={QuizScreen} />
            <Stack.Screen name="Celebration" component={CelebrationScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </LanguageContext>
    </ChildContext>
  );
}
