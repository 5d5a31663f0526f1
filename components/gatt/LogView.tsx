import { lightFormat } from 'date-fns/lightFormat';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RewardButton } from '@/components/settings/RewardButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { fromHex, toSpacedHex } from '@/lib/protocols/bytes';
import { attributeName } from '@/lib/protocols/names';
import { shortUuid } from '@/lib/protocols/uuid';
import { LOG_CAP } from '@/lib/services/inspector/log';
import type { GattLogEntry } from '@/types/records';

const PAGE_SIZE = 20;

const Entry = memo(function Entry({
  entry: { at, kind, charUuid, bytes },
}: {
  entry: GattLogEntry;
}): ReactNode {
  return (
    <View role="listitem">
      <Text variant="code" className="text-xs text-muted-foreground">
        {`${lightFormat(at, 'HH:mm:ss.SSS')} ${kind} ${attributeName(charUuid) ?? shortUuid(charUuid)}`}
      </Text>
      <Text variant="code" selectable>
        {toSpacedHex(fromHex(bytes)) || '(empty)'}
      </Text>
    </View>
  );
});

/** One page at a time, so that drawing it costs the same however long the log is. */
export function LogView({ deviceId }: { deviceId: string }): ReactNode {
  const { inspector, rewards } = useApp();
  useStore(inspector.store, ({ logVersion }) => logVersion);
  const isUnlocked = useStore(rewards.store, ({ toolsUnlocked }) => toolsUnlocked);
  // An older page stays put while new entries arrive, by remembering the id at its top.
  const [topId, setTopId] = useState<number | null>(null);
  const log = inspector.logOf(deviceId);
  const size = log.size();
  const skip = topId === null ? 0 : Math.max(0, Math.min(log.lastId() - topId, size - 1));
  const entries = log.page(skip, PAGE_SIZE);
  const turnTo = (nextSkip: number): void => setTopId(nextSkip <= 0 ? null : log.lastId() - nextSkip);

  return (
    <>
      <View className="flex-row items-center">
        <Text variant="muted" className="flex-1">{`${size} ${size === 1 ? 'entry' : 'entries'}`}</Text>
        {isUnlocked && (
          <Button
            label="Export CSV"
            icon={Share}
            variant="ghost"
            size="small"
            disabled={size === 0}
            onPress={() => inspector.exportLog(deviceId)}
          />
        )}
        <Button
          label="Clear"
          variant="ghost"
          size="small"
          disabled={size === 0}
          onPress={() => inspector.clearLog(deviceId)}
        />
      </View>
      {size > PAGE_SIZE && (
        <View className="flex-row gap-2">
          <Button
            label="Latest"
            variant="outline"
            size="small"
            className="flex-1"
            disabled={skip === 0}
            onPress={() => turnTo(0)}
          />
          <Button
            label="Newer"
            variant="outline"
            size="small"
            className="flex-1"
            disabled={skip === 0}
            onPress={() => turnTo(skip - PAGE_SIZE)}
          />
          <Button
            label="Older"
            variant="outline"
            size="small"
            className="flex-1"
            disabled={skip + PAGE_SIZE >= size}
            onPress={() => turnTo(skip + PAGE_SIZE)}
          />
        </View>
      )}
      {size === 0 ? (
        <Text variant="muted">Reads, writes, notifications and indications appear here.</Text>
      ) : (
        <Card role="list" className="gap-2 p-3">
          {entries.map((entry, place) => (
            <Entry key={place} entry={entry} />
          ))}
        </Card>
      )}
      {!isUnlocked && (
        <>
          <Text variant="muted">{`The log keeps its last ${LOG_CAP} entries. The extra tools lift that limit and add CSV export.`}</Text>
          <RewardButton reward="toolsUnlockedUntil" />
        </>
      )}
    </>
  );
}
