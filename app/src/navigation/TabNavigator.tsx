import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useFamily } from '../data/contexts.ts';
import { useIsPremium } from '../data/useAccess.ts';
import { DownloadsScreen } from '../features/downloads/DownloadsScreen.tsx';
import { HomeScreen } from '../features/home/HomeScreen.tsx';
import { JourneyScreen } from '../features/journey/JourneyScreen.tsx';
import { LibraryScreen } from '../features/library/LibraryScreen.tsx';
import { useWords } from '../i18n/useWords.ts';
import { Icon, type IconName } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { RADIUS, useColors } from '../ui/theme.ts';
import type { TabRoutes } from './routes.ts';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 72;

export function TabNavigator(): ReactNode {
  const words = useWords();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const hasDownloads = useStore(useFamily().downloads.list, (list) => list.length > 0);
  const showsDownloads = useIsPremium() || hasDownloads;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: styles.pill,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.sky,
          borderTopWidth: 0,
        },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={tab('home', words('home.tab'))} />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={tab('library', words('library.tab'))}
      />
      <Tabs.Screen
        name="Journey"
        component={JourneyScreen}
        options={tab('medal', words('journey.tab'))}
      />
      {showsDownloads && (
        <Tabs.Screen
          name="Downloads"
          component={DownloadsScreen}
          options={tab('download', words('downloads.tab'))}
        />
      )}
    </Tabs.Navigator>
  );
}

function tab(icon: IconName, label: string): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    // As on both platforms' own tab bars, the labels keep their size under large text.
    tabBarLabel: ({ focused }) => (
      <Text
        kind="tab"
        color={focused ? 'lamp' : 'onSky'}
        numberOfLines={1}
        allowFontScaling={false}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    ),
  };
}

function TabIcon({ icon, isFocused }: { icon: IconName; isFocused: boolean }): ReactNode {
  const { lamp } = useColors();
  return (
    <View style={[styles.pill, isFocused && { backgroundColor: lamp }]}>
      <Icon name={icon} color={isFocused ? 'onLamp' : 'onSky'} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With four tabs on a small phone, the longest labels need the tab's own padding too.
  label: { maxWidth: '115%', marginHorizontal: -5 },
  pill: {
    width: 60,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
