import {
  BottomTabBar,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  Tabs,
} from 'expo-router/js-tabs';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useApp } from '@/lib/hooks/useApp';
import { useTheme } from '@/lib/theme/colors';

import { AdBanner } from './AdBanner';
import { JobBars } from './JobBars';

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', title: 'Find', icon: Radar },
  { name: 'scanner', title: 'Scanner', icon: BluetoothSearching },
  { name: 'heart', title: 'Heart', icon: HeartPulse },
  { name: 'trackers', title: 'Trackers', icon: Shield },
  { name: 'settings', title: 'Settings', icon: Settings },
];

const tabBar = (props: BottomTabBarProps): ReactNode => (
  <View className="bg-background">
    <JobBars />
    <AdBanner />
    <BottomTabBar {...props} />
  </View>
);

const tabBarButton = (props: BottomTabBarButtonProps): ReactNode => (
  <Pressable
    role={props.role}
    aria-label={props['aria-label']}
    aria-selected={props['aria-selected']}
    accessibilityShowsLargeContentViewer={props.accessibilityShowsLargeContentViewer}
    accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
    style={props.style}
    className="active:opacity-70"
    onPress={props.onPress}
  >
    {props.children}
  </Pressable>
);

export function AppTabs(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const proMode = useStore(useApp().settings.store, (settings) => settings.proMode);
  return (
    <Tabs
      tabBar={tabBar}
      screenOptions={{
        headerShown: false,
        tabBarButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'Strong', fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Protected key={name} guard={name !== 'scanner' || proMode}>
          <Tabs.Screen
            name={name}
            options={{
              title,
              tabBarIcon: ({ focused }) => (
                <Icon of={icon} size={22} color={focused ? 'accent' : 'muted-foreground'} />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
