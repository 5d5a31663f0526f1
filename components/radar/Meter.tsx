import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';
import type { Zone } from '@/types/radar';

import { Direction } from './Direction';
import { HeatBar } from './HeatBar';
import { Trail } from './Trail';

const ZONE_INKS: Record<Zone, string> = {
  'Very close': 'text-hot',
  Near: 'text-warm',
  'In the room': 'text-cool',
  Far: 'text-cold',
};

function Strength(): ReactNode {
  const bar = useSearch(({ signal }) => (signal.state === 'live' ? Math.round(signal.bar) : null));
  return (
    <View className="w-20 gap-3">
      <Text variant="display" aria-hidden style={STEADY_DIGITS} className="text-center">
        {bar ?? '–'}
      </Text>
      <HeatBar bar={bar ?? 0} />
    </View>
  );
}

export function Meter(): ReactNode {
  const zone = useSearch(({ signal }) => (signal.state === 'live' ? signal.heldZone : null));
  return (
    <Card className="grow flex-row gap-4 pr-2">
      <Strength />
      <View className="flex-1">
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`text-center ${zone ? ZONE_INKS[zone] : 'text-muted-foreground'}`}
        >
          {zone ?? 'Listening…'}
        </Text>
        <Direction />
        <Trail />
      </View>
    </Card>
  );
}
