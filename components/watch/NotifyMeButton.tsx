import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { ROUTES } from '@/lib/routes';
import type { Fingerprint, SavedDevice } from '@/types/records';

import { Caveats } from './Caveats';

interface Props {
  device: Fingerprint;
  label: string;
  variant?: 'primary' | 'outline';
  className?: string;
}

/** Starts a watch, first saving the device and explaining whatever stands in the way. */
export function NotifyMeButton({ device, ...button }: Props): ReactNode {
  const { saved, watch, search, permissions } = useApp();
  const [isSaving, setSaving] = useState(false);
  const [asking, setAsking] = useState<{ device: SavedDevice; replaces: SavedDevice | undefined } | null>(
    null,
  );

  function start(target: SavedDevice): void {
    setAsking(null);
    watch.start(target);
    if (search.store.getState().active?.target.deviceId === target.deviceId) void search.stop();
    router.navigate(ROUTES.watch);
  }

  async function request(target: SavedDevice | undefined): Promise<void> {
    if (!target) return setSaving(true);
    const { job } = watch.store.getState();
    const replaces = job?.state === 'running' ? saved.byId(job.savedDeviceId) : undefined;
    if (replaces?.id === target.id) return router.navigate(ROUTES.watch);
    const mayNotify = permissions.store.getState().mayNotify || (await permissions.askForNotifications());
    if (mayNotify && !replaces && watch.worksWithScreenOff(target)) start(target);
    else setAsking({ device: target, replaces });
  }

  return (
    <>
      <Button icon={Bell} onPress={() => request(saved.byAddress(device.deviceId))} {...button} />
      {isSaving && (
        <SaveDeviceSheet
          device={device}
          onSaved={(id) => request(saved.byId(id))}
          onClose={() => setSaving(false)}
        />
      )}
      {asking && (
        <Sheet title="Before the watch starts" onClose={() => setAsking(null)}>
          {asking.replaces && (
            <Text>{`Only one watch runs at a time, so the one for ${asking.replaces.nickname} will stop.`}</Text>
          )}
          <Caveats device={asking.device} />
          <Button label="Start the watch" icon={Bell} onPress={() => start(asking.device)} />
        </Sheet>
      )}
    </>
  );
}
