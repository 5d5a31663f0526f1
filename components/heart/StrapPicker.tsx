import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { OutageNotice } from '@/components/access/OutageNotice';
import { RowSignal, barsOf } from '@/components/pick/RowSignal';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useDeviceList } from '@/lib/hooks/useDeviceList';
import { strapView } from '@/lib/services/listViews';
import { UNNAMED, cluesOf } from '@/lib/wording/devices';

export function StrapPicker({ title }: { title: string }): ReactNode {
  const { heart } = useApp();
  const list = useDeviceList(strapView);
  const { rows, outage } = useStore(list.store);
  return (
    <>
      <OutageNotice reason={outage} />
      <Card title={title}>
        {rows.length === 0 && (
          <Text variant="muted">
            None heard yet. Put the strap on to wake it, and disconnect it from any watch or other app.
          </Text>
        )}
        {rows.map((row) => (
          <Pressable
            key={row.device.deviceId}
            role="button"
            className="min-h-12 flex-row items-center gap-3 active:opacity-60"
            onPressIn={() => list.setTouched(true)}
            onPressOut={() => list.setTouched(false)}
            onPress={() => heart.connect({ deviceId: row.device.deviceId, name: row.name })}
          >
            <RowSignal bars={barsOf(row)} secondsAgo={row.secondsAgo} />
            <View className="flex-1 items-start">
              <Text variant="strong" numberOfLines={1} className="max-w-full text-accent">
                {row.name ?? UNNAMED}
              </Text>
              <Text variant="muted">{cluesOf(row.device, rows.length > 1)}</Text>
            </View>
          </Pressable>
        ))}
      </Card>
    </>
  );
}
