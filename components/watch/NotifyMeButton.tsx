import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Button } from '@/components/ui/Button';
import { useApp } from '@/lib/hooks/useApp';
import type { Fingerprint } from '@/types/records';

import { useStartWatch } from './useStartWatch';

interface Props {
  device: Fingerprint;
  label: string;
  variant?: 'primary' | 'outline';
  size?: 'small' | 'regular' | 'large';
  className?: string;
}

/** Starts a watch for a device, saving it first if need be. */
export function NotifyMeButton({ device, ...button }: Props): ReactNode {
  const { saved } = useApp();
  const { request, sheet } = useStartWatch();
  const [isSaving, setSaving] = useState(false);
  const watchFor = (id: string): void => void request({ id });

  function press(): void {
    const record = saved.byAddress(device.deviceId);
    if (record) watchFor(record.id);
    else setSaving(true);
  }

  return (
    <>
      <Button icon={Bell} onPress={press} {...button} />
      {isSaving && (
        <SaveDeviceSheet
          device={device}
          title="Save it to be notified"
          onSaved={watchFor}
          onClose={() => setSaving(false)}
        />
      )}
      {sheet}
    </>
  );
}
