import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';

export function AdBanner(): ReactNode {
  const text = useStore(useApp().rewards.store, ({ banner }) => banner);
  if (text === null) return null;
  return (
    <View
      role="complementary"
      aria-label="Advertisement"
      className="flex-row items-center gap-2 border-t border-border px-4 py-1.5"
    >
      <View>
        <Pill label="Ad" />
      </View>
      <Text variant="muted" numberOfLines={2} className="flex-1 text-xs">
        {text}
      </Text>
    </View>
  );
}
