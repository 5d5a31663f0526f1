import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  icon?: LucideIcon;
  children?: ReactNode;
}

/** Something that the user should know, and perhaps act on. */
export function Notice({ title, text, icon = CircleAlert, children }: Props): ReactNode {
  return (
    <View role="alert" className="gap-2 rounded-lg border border-warning/30 bg-warning-surface p-3">
      <View className="flex-row items-center gap-2">
        <Icon of={icon} color="warning" />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="small">{text}</Text>
      {children}
    </View>
  );
}

/** A failure, shown beside what failed. */
export function Problem({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text role="alert" variant="small" className="text-danger">
      {text}
    </Text>
  );
}
