import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily } from '../data/contexts.ts';
import { useBackgroundRefresh } from '../data/refresh.ts';
import { useIsBedtimeFor } from '../data/useBedtime.ts';
import { whenAppBecomes } from '../device/appState.ts';
import {
  usePushRegistration,
  useScheduledReminder,
} from '../features/notifications/useNotifications.ts';
import { ForgotPinScreen } from '../features/pin/ForgotPinScreen.tsx';
import { NewPinScreen } from '../features/pin/NewPinScreen.tsx';
import { FirstProfileScreen } from '../features/profiles/FirstProfileScreen.tsx';
import { ProfilePickerScreen } from '../features/profiles/ProfilePickerScreen.tsx';
import { BEDTIME, PaletteContext } from '../ui/theme.ts';
import { ChildNavigator } from './ChildNavigator.tsx';
import { ParentNavigator } from './ParentNavigator.tsx';
import type { FamilyRoutes } from './routes.ts';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<FamilyRoutes>();

export function FamilyNavigator(): ReactNode {
  const family = useFamily();
  const children = useStore(family.children);
  const hasPin = useStore(family.pin.isSet);
  useBackgroundRefresh();
  useScheduledReminder();
  usePushRegistration();
  useEffect(() => whenAppBecomes('background', family.media.trimCache), [family]);

  return (
    <PaletteContext value={useIsBedtimeFor(children) ? BEDTIME : null}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        {!hasPin && children.length === 0 && (
          <Stack.Screen name="FirstProfile" component={FirstProfileScreen} />
        )}
        {!hasPin && children.length > 0 && (
          <Stack.Screen name="FirstPin" component={NewPinScreen} />
        )}
        {hasPin && (
          <>
            <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
            <Stack.Screen name="Parents" component={ParentNavigator} />
            <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
            <Stack.Screen
              name="Child"
              component={ChildNavigator}
              options={{ gestureEnabled: false }}
            />
          </>
        )}
      </Stack.Navigator>
    </PaletteContext>
  );
}
