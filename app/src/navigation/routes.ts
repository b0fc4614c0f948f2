import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Child, LanguagePair, QuizAttempt, ReadingMode, StorySummary } from '@story/core';

export type SignInRoutes = {
  Email: undefined;
  Code: { email: string };
};

export type FamilyRoutes = {
  FirstProfile: undefined;
  ProfilePicker: undefined;
  ParentArea: undefined;
  ProfileEditor: { child?: Child };
  Child: { childId: string };
};

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Journey: undefined;
};

// A story travels as its summary, so that a catalog refresh never changes it under a child's hands.
export type ChildRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StoryDetail: { story: StorySummary };
  Player: { story: StorySummary; pair: LanguagePair; mode: ReadingMode };
  Quiz: { story: StorySummary; pair: LanguagePair };
  Celebration: { story: StorySummary; attempt: QuizAttempt };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;
export type FamilyScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<
  FamilyRoutes,
  Name
>;
export type ChildScreenProps<Name extends keyof ChildRoutes> = NativeStackScreenProps<
  ChildRoutes,
  Name
>;

/** From a child's screens, an action that their own stack cannot take goes up to the family's. */
export function useChildNavigation(): NativeStackNavigationProp<ChildRoutes & FamilyRoutes> {
  return useNavigation();
}
