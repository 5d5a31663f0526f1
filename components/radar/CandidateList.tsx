import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SignalBars, litBars } from '@/components/ui/SignalBars';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import { idEnd } from '@/lib/wording/devices';

/** Devices that may be the target. */
export function CandidateList({ onChosen }: { onChosen?(): void }): ReactNode {
  const { search } = useApp();
  const candidates = useSearch(({ match }) => match.candidates);
  return candidates.map(({ deviceId, bar }) => (
    <View key={deviceId} className="flex-row items-center gap-2">
      <SignalBars lit={litBars(bar)} />
      <Text variant="code" numberOfLines={1} className="flex-1">
        {idEnd(deviceId)}
      </Text>
      <Button
        label="Not this one"
        aria-label={`Not this one, ${idEnd(deviceId)}`}
        variant="ghost"
        size="small"
        onPress={() => search.ruleOut(deviceId)}
      />
      <Button
        label="Follow"
        aria-label={`Follow ${idEnd(deviceId)}`}
        size="small"
        onPress={() => {
          search.choose(deviceId);
          onChosen?.();
        }}
      />
    </View>
  ));
}
