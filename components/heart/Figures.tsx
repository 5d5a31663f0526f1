import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import type { HrSession } from '@/types/records';
import { formatTimer } from '@/utils/time';

export function Figures({ session }: { session: HrSession }): ReactNode {
  const { recordedMs, pausedMs, avg, max, min } = session;
  const times = { Recorded: formatTimer(recordedMs), Paused: formatTimer(pausedMs) };
  return (
    <Card className="flex-row flex-wrap justify-around gap-2 p-3">
      {Object.entries({ ...times, Avg: avg, Max: max, Min: min }).map(([label, value]) => (
        <View
          key={label}
          role="group"
          accessible
          aria-label={`${label} ${value ?? 'unknown'}`}
          className="items-center"
        >
          <Text variant="muted">{label}</Text>
          <Text variant="title" style={STEADY_DIGITS}>
            {value ?? '–'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function Disclaimer(): ReactNode {
  return (
    <Text variant="muted" className="text-center text-xs">
      A fitness readout, not a medical device.
    </Text>
  );
}
