import { type ReactNode, memo, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useStartSearch } from '@/lib/hooks/useStartSearch';
import { useSubmit } from '@/lib/hooks/useSubmit';
import { idEnd } from '@/lib/wording/devices';
import type { TrackerSighting } from '@/types/records';
import { formatDateTime } from '@/utils/dates';

interface Props {
  sighting: TrackerSighting;
  isTravelling: boolean;
  isNear: boolean;
}

export const SightingCard = memo(function SightingCard({ sighting, isTravelling, isNear }: Props): ReactNode {
  const { trackers } = useApp();
  const startSearch = useStartSearch();
  const { isBusy, problem, submit } = useSubmit('No sound was played.');
  const [hasPlayed, setHasPlayed] = useState(false);
  const { deviceId, label, count, firstSeen, lastSeen, canSound, ignored } = sighting;
  const name = `${label} ${idEnd(deviceId)}`;

  if (ignored) {
    return (
      <Card role="group" aria-label={name} className="flex-row items-center py-1 pl-3 pr-1">
        <Text variant="muted" className="flex-1">{`${name} is ignored.`}</Text>
        <Button
          label="Undo"
          variant="ghost"
          size="small"
          onPress={() => trackers.setIgnored(deviceId, false)}
        />
      </Card>
    );
  }
  const play = (): void => submit(() => trackers.playSound(deviceId).then(() => setHasPlayed(true)));
  return (
    <Card role="group" aria-label={name} className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="strong">{name}</Text>
        {isTravelling && <Badge label="Travelling with you" tone="warning" />}
        {isNear && <Badge label="Still near" tone="accent" />}
      </View>
      <Text variant="muted">
        {`Seen in ${count} ${count === 1 ? 'scan' : 'scans'}\nFirst seen ${formatDateTime(firstSeen)}\nLast seen ${formatDateTime(lastSeen)}`}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Find it"
          size="small"
          className="grow"
          onPress={() => startSearch(trackers.fingerprintOf(sighting), name)}
        />
        {canSound && (
          <Button
            label={isBusy ? 'Asking…' : 'Play a sound'}
            variant="outline"
            size="small"
            className="grow"
            disabled={isBusy}
            onPress={play}
          />
        )}
        <Button
          label="Mine/ignore"
          variant="outline"
          size="small"
          className="grow"
          onPress={() => trackers.setIgnored(deviceId, true)}
        />
      </View>
      <Problem text={problem} />
      {hasPlayed && !problem && !isBusy && (
        <Text variant="muted">The tag took the command. Listen for it.</Text>
      )}
    </Card>
  );
});
