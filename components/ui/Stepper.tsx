import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { STEADY_DIGITS, Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  format(value: number): string;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, step, format, onChange }: Props): ReactNode {
  return (
    <View className="flex-row items-center">
      <Text className="flex-1">{label}</Text>
      <IconButton
        label={`Lower ${label}`}
        icon={Minus}
        repeats
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="label" aria-live="polite" style={STEADY_DIGITS} className="min-w-[72px] text-center">
        {format(value)}
      </Text>
      <IconButton
        label={`Raise ${label}`}
        icon={Plus}
        repeats
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
