import * as Switch from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, hint, checked, onChange }: Props): ReactNode {
  return (
    <Switch.Root asChild aria-label={label} checked={checked} onCheckedChange={onChange}>
      <Pressable className="min-h-11 flex-row items-center gap-3 active:opacity-70">
        <View className="flex-1 items-start">
          <Text className="text-left">{label}</Text>
          {hint !== undefined && (
            <Text variant="muted" className="text-left">
              {hint}
            </Text>
          )}
        </View>
        <View
          className={`h-7 w-12 justify-center rounded-full px-0.5 ${checked ? 'items-end bg-primary' : 'items-start bg-input'}`}
        >
          <View className="h-6 w-6 rounded-full bg-on-primary" />
        </View>
      </Pressable>
    </Switch.Root>
  );
}
