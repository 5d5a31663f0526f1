import { PortalHost } from '@rn-primitives/portal';
import { Stack, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { RewardVideoSheet } from '@/components/sheets/RewardVideoSheet';
import { useApp } from '@/lib/hooks/useApp';

import { ProblemBanner } from './ProblemBanner';

export function AppStack(): ReactNode {
  const { settings, onNotificationTap } = useApp();
  const onboarded = useStore(settings.store, (state) => state.onboarded);

  // A tap that launched the app is held until this listens, which is once navigation has mounted.
  useEffect(() => onNotificationTap((route) => router.navigate(route)), [onNotificationTap]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(find)" />
          <Stack.Screen name="(toolkit)" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
      <RewardVideoSheet />
      <PortalHost />
      <ProblemBanner />
    </>
  );
}
