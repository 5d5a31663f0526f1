import { router } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SearchBar } from '@/components/layout/JobBars';
import { Screen } from '@/components/layout/Screen';
import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useDeviceList } from '@/lib/hooks/useDeviceList';
import { useStartSearch } from '@/lib/hooks/useStartSearch';
import { ROUTES } from '@/lib/routes';
import { pickView } from '@/lib/services/listViews';
import { UNNAMED, cluesOf, shortNameOf } from '@/lib/wording/devices';
import { FINDING_RULE } from '@/lib/wording/signal';
import type { NearbyDevice } from '@/types/listening';

import { LiveList } from './LiveList';
import { PICK_ROW_HEIGHT, PickRow } from './PickRow';
import { barsOf } from './RowSignal';

export function PickScreen(): ReactNode {
  const { saved, identity } = useApp();
  const { devices } = useStore(saved.store);
  const [text, setText] = useState('');
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const [saving, setSaving] = useState<NearbyDevice | null>(null);
  const nicknames = useMemo(
    () => new Map(devices.map((device) => [device.deviceId, device.nickname])),
    [devices],
  );
  const list = useDeviceList(
    useMemo(() => pickView(text, hiddenIds, nicknames), [text, hiddenIds, nicknames]),
  );
  const listenedLong = useStore(list.store, (state) => state.listenedLong);
  const hearsAny = useStore(list.store, (state) => state.heardCount > 0);

  const startSearch = useStartSearch();
  const pick = useCallback((device: NearbyDevice) => startSearch(device, shortNameOf(device)), [startSearch]);
  const hide = useCallback(({ deviceId }: NearbyDevice) => setHiddenIds((ids) => [...ids, deviceId]), []);

  const emptyTitle = listenedLong ? 'Nothing heard yet' : 'Listening…';
  return (
    <Screen
      title="Pick device"
      scrolls={false}
      footer={
        <>
          {listenedLong && (
            <Button
              label="Not listed? Open the Checklist"
              icon={ListChecks}
              variant="outline"
              onPress={() => router.navigate(ROUTES.checklist)}
            />
          )}
          <SearchBar />
        </>
      }
    >
      <View className="px-4 pb-1 pt-3">
        <Field
          compact
          label="Filter by name, maker or id"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
        />
      </View>
      <LiveList
        list={list}
        rowHeight={PICK_ROW_HEIGHT}
        header={
          hearsAny ? (
            <Text
              variant="muted"
              className="text-xs"
            >{`${FINDING_RULE} Open its case or switch it on, and its row is marked New.`}</Text>
          ) : undefined
        }
        empty={
          hearsAny ? (
            <EmptyState
              icon={BluetoothSearching}
              title="No device matches"
              text="Clear the filter, or show the hidden ones."
            />
          ) : (
            <EmptyState icon={BluetoothSearching} title={emptyTitle} text={FINDING_RULE} />
          )
        }
        footer={
          hiddenIds.length > 0 ? (
            <Button
              label={`Show ${hiddenIds.length} hidden`}
              variant="ghost"
              onPress={() => setHiddenIds([])}
            />
          ) : undefined
        }
        renderRow={(row) => {
          const nickname = nicknames.get(row.device.deviceId);
          return (
            <PickRow
              device={row.device}
              title={nickname ?? row.name ?? UNNAMED}
              clues={cluesOf(row.device)}
              bars={barsOf(row)}
              secondsAgo={row.secondsAgo}
              isSaved={nickname !== undefined}
              resembles={nickname === undefined ? identity.recognise(row.device)?.saved.nickname : undefined}
              justAppeared={row.justAppeared}
              onPick={pick}
              onSave={setSaving}
              onHide={hide}
            />
          );
        }}
      />
      {saving && <SaveDeviceSheet device={saving} onClose={() => setSaving(null)} />}
    </Screen>
  );
}
