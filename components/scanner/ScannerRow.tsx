import { router } from 'expo-router';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';

import { RowSignal } from '@/components/pick/RowSignal';
import { Pill } from '@/components/ui/Pill';
import { Pressable } from '@/components/ui/Pressable';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { companyLabel } from '@/lib/protocols/names';
import { ROUTES } from '@/lib/routes';
import { UNNAMED, formatDbm } from '@/lib/wording/devices';

interface Facts {
  deviceId: string;
  manufacturerId: number | null;
  connectable: boolean;
  isBeacon: boolean;
}

const RowFacts = memo(function RowFacts({
  deviceId,
  manufacturerId,
  connectable,
  isBeacon,
}: Facts): ReactNode {
  return (
    <>
      <Text variant="code" numberOfLines={1} className="text-left text-xs text-muted-foreground">
        {deviceId}
      </Text>
      {manufacturerId !== null && (
        <Text variant="muted" numberOfLines={1} className="text-left text-xs">
          {companyLabel(manufacturerId)}
        </Text>
      )}
      <View className="flex-row gap-1">
        <Pill
          label={connectable ? 'Connectable' : 'Not connectable'}
          tone={connectable ? 'accent' : 'neutral'}
        />
        {isBeacon && <Pill label="Beacon" tone="accent" />}
      </View>
    </>
  );
});

interface Props extends Facts {
  name: string | null;
  /** Null once the reading is old. */
  rssi: number | null;
  bars: number;
  secondsAgo: number;
}

export const SCANNER_ROW_HEIGHT = 96;

export const ScannerRow = memo(function ScannerRow({
  name,
  rssi,
  bars,
  secondsAgo,
  ...facts
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      className="flex-1 flex-row items-center gap-2.5 rounded-lg border border-border bg-card px-2.5 active:opacity-60"
      onPress={() => router.navigate(ROUTES.detailsFor(facts.deviceId))}
    >
      <RowSignal bars={bars} secondsAgo={secondsAgo} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1 text-left">
            {name ?? UNNAMED}
          </Text>
          <Text variant="muted" style={STEADY_DIGITS}>
            {rssi === null ? '–' : formatDbm(rssi)}
          </Text>
        </View>
        <RowFacts {...facts} />
      </View>
    </Pressable>
  );
});
