import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';

export function ProblemBanner(): ReactNode {
  const { problems } = useApp();
  const { message } = useStore(problems.store);
  const { top } = useSafeAreaInsets();
  if (message === null) return null;
  return (
    <View
      role="alert"
      className="absolute inset-x-2 flex-row items-center rounded-lg border border-danger bg-danger-surface py-1 pl-3"
      style={{ top: top + 4 }}
    >
      <Text variant="small" className="flex-1">
        {message}
      </Text>
      <IconButton label="Dismiss" icon={X} onPress={problems.dismiss} />
    </View>
  );
}
