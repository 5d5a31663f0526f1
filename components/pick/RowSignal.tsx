import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignalBars, litBars } from '@/components/ui/SignalBars';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { barOf } from '@/lib/radar/formulas';
import type { DeviceRow } from '@/lib/stores/deviceList';

export const barsOf = ({ isLive, rssi }: DeviceRow): number => (isLive ? litBars(barOf(rssi)) : 0);

export function RowSignal({ bars, secondsAgo }: { bars: number; secondsAgo: number }): ReactNode {
  return (
    <View className="min-w-12 items-center gap-0.5">
      <SignalBars lit={bars} />
      <Text variant="muted" style={STEADY_DIGITS} className="text-xs">{`${secondsAgo} s ago`}</Text>
    </View>
  );
}
