import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Child, LanguagePair, QuizAttempt, StorySummary } from '@story/core';
import type { ReadingChoice } from '../features/player/reading/reading.ts';

export type SignInRoutes = {
  Email: undefined;
  Code: { email: string; linkTicket?: string };
};

export type FamilyRoutes = {
  FirstProfile: undefined;
  FirstPin: undefined;
  ProfilePicker: undefined;
  Parents: undefined;
  ForgotPin: undefined;
  Child: { childId: string };
};

/** All behind the PIN. */
export type ParentRoutes = {
  ParentArea: undefined;
  ProfileEditor: { child?: Child };
  ChildRules: { child: Child };
  Progress: { child: Child };
  Subscription: undefined;
  Recordings: undefined;
  StoryToRecord: undefined;
  NewRecording: { story: StorySummary };
  Recorder: { story: StorySummary; draftId: string };
  ChangePin: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Journey: undefined;
  Downloads: undefined;
};

// A story travels as its summary, so that a catalog refresh never changes it under a child's hands.
export type ChildRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StoryDetail: { story: StorySummary };
  /** Says what to go on to after a purchase. */
  Paywall: { read?: ReadingChoice; download?: StorySummary };
  Player: ReadingChoice;
  Quiz: { story: StorySummary; pair: LanguagePair };
  Celebration: { story: StorySummary; attempt: QuizAttempt };
  LightsOut: undefined;
  MyWords: undefined;
  WordGame: undefined;
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
export type FamilyScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<
  FamilyRoutes,
  Name
>;
export type ParentScreenProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<
  ParentRoutes,
  Name
>;
export type ChildScreenProps<Name extends keyof ChildRoutes> = NativeStackScreenProps<
  ChildRoutes,
  Name
>;

export function useFamilyNavigation(): NativeStackNavigationProp<FamilyRoutes> {
  return useNavigation();
}

export function useParentNavigation(): NativeStackNavigationProp<ParentRoutes> {
  return useNavigation();
}

/** From a child's screens, an action that their own stack cannot take goes up to the family's. */
export function useChildNavigation(): NativeStackNavigationProp<ChildRoutes & FamilyRoutes> {
  return useNavigation();
}

/** Opens a story straight over the tabs, closing whatever else was open. */
export function goToStory(
  navigation: ReturnType<typeof useChildNavigation>,
  story: StorySummary,
): void {
  navigation.popTo('Tabs');
  navigation.navigate('StoryDetail', { story });
}
