import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/utils/mergeClasses';

import { Text } from './Text';

export function Card({ title, className, children, ...props }: ViewProps & { title?: string }): ReactNode {
  return (
    <View className={mergeClasses('gap-3 rounded-lg border border-border bg-card p-4', className)} {...props}>
      {title !== undefined && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
