import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function FlowStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
