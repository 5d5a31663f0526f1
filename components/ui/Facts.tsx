import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Labels with their values. A long value drops to a line of its own. */
export function Facts({ facts }: { facts: { label: string; value: string }[] }): ReactNode {
  return (
    <View className="gap-1.5">
      {facts.map(({ label, value }, index) => (
        <View key={index} className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="muted" className="max-w-full">
            {label}
          </Text>
          <Text variant="code" selectable className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
