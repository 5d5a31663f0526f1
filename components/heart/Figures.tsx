import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import type { HrSession } from '@/types/records';
import { formatTimer } from '@/utils/time';

function FigureRow({ figures }: { figures: Record<string, string | number | null> }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-around">
      {Object.entries(figures).map(([label, value]) => (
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
    </View>
  );
}

export function Figures({ session }: { session: HrSession }): ReactNode {
  const { recordedMs, pausedMs, avg, max, min } = session;
  return (
    <Card className="gap-2 p-3">
      <FigureRow figures={{ Recorded: formatTimer(recordedMs), Paused: formatTimer(pausedMs) }} />
      <FigureRow figures={{ Avg: avg, Max: max, Min: min }} />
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
