import * as RadioGroup from '@rn-primitives/radio-group';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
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
      <RadioGroup.Root
        value={value}
        onValueChange={(chosen) => onChange(chosen as T)}
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map((option) => (
          <RadioGroup.Item key={option} value={option} asChild>
            <Pressable
              className={`min-h-11 min-w-11 grow items-center justify-center rounded-lg border px-2.5 active:opacity-70 ${
                option === value ? 'border-primary bg-primary' : 'border-border bg-card'
              }`}
            >
              <Text variant="label" className={option === value ? 'text-on-primary' : undefined}>
                {labels?.[option] ?? option}
              </Text>
            </Pressable>
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </View>
  );
}
