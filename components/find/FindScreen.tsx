import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { BlockerNotice } from '@/components/access/DeafnessNotice';
import { InterruptionNotice } from '@/components/access/InterruptionNotice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { useApp } from '@/lib/hooks/useApp';
import { useNow } from '@/lib/hooks/useNow';
import { ROUTES } from '@/lib/routes';
import type { SavedDevice } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import { EditDeviceSheets } from './EditDeviceSheets';
import { SavedDeviceCard } from './SavedDeviceCard';

function Notices(): ReactNode {
  return (
    <>
      <BlockerNotice />
      <InterruptionNotice />
    </>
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
          variant={devices.length === 0 ? 'primary' : 'outline'}
          onPress={() => router.navigate(ROUTES.pick)}
        />
      }
    >
      <List
        data={devices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedDeviceCard device={item} now={now} onEdit={setEditing} />}
        ListHeaderComponent={Notices}
        ListEmptyComponent={
          <EmptyState
            icon={Headphones}
            title="No saved devices yet"
            text="Lost something? Search for it now. Or save it while you have it, and a later search is one tap."
          />
        }
      />
      {editing && <EditDeviceSheets device={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
