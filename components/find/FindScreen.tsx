import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { InterruptionNotice } from '@/components/access/InterruptionNotice';
import { BlockerNotice } from '@/components/access/OutageNotice';
import { WaitingSessionNotice } from '@/components/heart/WaitingSessionNotice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useNow } from '@/lib/hooks/useNow';
import { ROUTES } from '@/lib/routes';
import type { SavedDevice } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import { EditDeviceSheets } from './EditDeviceSheets';
import { SavedDeviceCard } from './SavedDeviceCard';
import { WhatDidYouLose } from './WhatDidYouLose';

function Notices(): ReactNode {
  return (
    <>
      <BlockerNotice />
      <InterruptionNotice />
      <WaitingSessionNotice />
    </>
  );
}

function NothingSaved(): ReactNode {
  return (
    <View className="grow gap-4">
      <WhatDidYouLose isLarge />
      <View className="grow items-center justify-center gap-1 rounded-lg border border-dashed border-border p-4">
        <Icon of={Bookmark} color="muted-foreground" size={24} />
        <Text role="heading" variant="strong" className="mt-1 text-center">
          No saved devices yet
        </Text>
        <Text variant="muted" className="text-center">
          Save a device while you have it, and a later search is one tap.
        </Text>
      </View>
    </View>
  );
}

export function FindScreen(): ReactNode {
  const { devices } = useStore(useApp().saved.store);
  const now = useNow(MINUTE_MS);
  const [editing, setEditing] = useState<SavedDevice | null>(null);
  return (
    <Screen
      title="Find"
      kind="tab"
      scrolls={false}
      footer={
        <Button
          label="Search a new device"
          icon={Plus}
          variant="outline"
          onPress={() => router.navigate(ROUTES.pick)}
        />
      }
    >
      <List
        data={devices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedDeviceCard device={item} now={now} onEdit={setEditing} />}
        ListHeaderComponent={Notices}
        ListEmptyComponent={NothingSaved}
        ListFooterComponent={devices.length > 0 ? <WhatDidYouLose isLarge={false} /> : null}
      />
      {editing && <EditDeviceSheets device={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
