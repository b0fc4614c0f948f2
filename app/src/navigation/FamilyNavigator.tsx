import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily } from '../data/contexts.ts';
import { useBackgroundRefresh } from '../data/refresh.ts';
import { ParentAreaScreen } from '../features/parents/ParentAreaScreen.tsx';
import { FirstProfileScreen } from '../features/profiles/FirstProfileScreen.tsx';
import { ProfileEditorScreen } from '../features/profiles/ProfileEditorScreen.tsx';
import { ProfilePickerScreen } from '../features/profiles/ProfilePickerScreen.tsx';
import { ChildNavigator } from './ChildNavigator.tsx';
import type { FamilyRoutes } from './routes.ts';
import { useStackOptions } from './useStackOptions.ts';

const Stack = createNativeStackNavigator<FamilyRoutes>();

export function FamilyNavigator(): ReactNode {
  const hasChildren = useStore(useFamily().children, (children) => children.length > 0);
  useBackgroundRefresh();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {hasChildren ? (
        <>
          <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
          <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen
            name="Child"
            component={ChildNavigator}
            options={{ gestureEnabled: false }}
          />
        </>
      ) : (
        <Stack.Screen name="FirstProfile" component={FirstProfileScreen} />
      )}
    </Stack.Navigator>
  );
}
