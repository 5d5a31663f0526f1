import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function Point({ icon, title, text }: { icon: LucideIcon; title: string; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3 py-1">
      <IconTile of={icon} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="muted">{text}</Text>
      </View>
    </View>
  );
}
