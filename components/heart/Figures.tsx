import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import type { HrSession } from '@/types/records';
import { formatTimer } from '@/utils/time';

/** `now` is the end of a session that has none yet. */
export function Figures({ session, now = 0 }: { session: HrSession; now?: number }): ReactNode {
  const { startedAt, endedAt, avg, max, min } = session;
  const figures = { Time: formatTimer((endedAt ?? now) - startedAt), Avg: avg, Max: max, Min: min };
  return (
    <Card className="flex-row flex-wrap justify-around p-3">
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
