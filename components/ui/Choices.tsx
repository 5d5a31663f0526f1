import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props<T extends string> {
  label: string;
  /** For a group whose options explain themselves. */
  hideLabel?: boolean;
  options: readonly T[];
  labels?: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function Choices<T extends string>({
  label,
  hideLabel,
  options,
  labels,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-lg border px-2.5 active:opacity-70 ${
              option === value ? 'border-primary bg-primary' : 'border-border bg-card'
            }`}
          >
            <Text variant="label" className={option === value ? 'text-on-primary' : undefined}>
              {labels?.[option] ?? option}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
