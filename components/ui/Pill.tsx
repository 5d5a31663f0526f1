import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const TONES = {
  neutral: ['bg-muted', 'text-muted-foreground'],
  accent: ['bg-accent-surface', 'text-accent'],
  warning: ['bg-warning-surface', 'text-warning'],
} as const;

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: keyof typeof TONES }): ReactNode {
  const [surface, ink] = TONES[tone];
  return (
    <View className={`max-w-full shrink self-start rounded px-1.5 py-0.5 ${surface}`}>
      <Text variant="label" numberOfLines={1} className={`text-xs ${ink}`}>
        {label}
      </Text>
    </View>
  );
}
