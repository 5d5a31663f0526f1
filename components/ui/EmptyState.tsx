import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <View className="grow justify-center gap-4 px-2 py-6">
      <View className="items-center gap-2">
        <IconTile of={icon} large />
        <Text role="heading" variant="title" className="mt-2 max-w-full text-center">
          {title}
        </Text>
        <Text className="max-w-full text-center text-muted-foreground">{text}</Text>
      </View>
      {children}
    </View>
  );
}
