import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ChildRulesScreen } from '../features/parents/ChildRulesScreen.tsx';
import { ParentAreaScreen } from '../features/parents/ParentAreaScreen.tsx';
import { ProgressScreen } from '../features/parents/ProgressScreen.tsx';
import { SubscriptionScreen } from '../features/paywall/SubscriptionScreen.tsx';
import { NewPinScreen } from '../features/pin/NewPinScreen.tsx';
import { PinGate } from '../features/pin/PinGate.tsx';
import { ProfileEditorScreen } from '../features/profiles/ProfileEditorScreen.tsx';
import { NewRecordingScreen } from '../features/recorder/NewRecordingScreen.tsx';
import { RecorderScreen } from '../features/recorder/RecorderScreen.tsx';
import { RecordingsScreen } from '../features/recorder/RecordingsScreen.tsx';
import { StoryToRecordScreen } from '../features/recorder/StoryToRecordScreen.tsx';
import type { ParentRoutes } from './routes.ts';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<ParentRoutes>();

/** The gate stands around the whole stack, so no route leads past it. */
export function ParentNavigator(): ReactNode {
  return (
    <PinGate>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="ChildRules" component={ChildRulesScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="Recordings" component={RecordingsScreen} />
        <Stack.Screen name="StoryToRecord" component={StoryToRecordScreen} />
        <Stack.Screen name="NewRecording" component={NewRecordingScreen} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="ChangePin" component={NewPinScreen} />
      </Stack.Navigator>
    </PinGate>
  );
}
