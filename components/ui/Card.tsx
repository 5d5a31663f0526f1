import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/utils/cn';

import { Text } from './Text';

export function Card({ title, className, children, ...props }: ViewProps & { title?: string }): ReactNode {
  return (
    <View className={cn('gap-3 rounded-lg border border-border bg-card p-4', className)} {...props}>
      {title !== undefined && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
