import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Outage } from '@/lib/ble/outage';
import { useApp } from '@/lib/hooks/useApp';
import { OUTAGES } from '@/lib/wording/signal';

/** The button that ends this outage, if there is one. */
export function OutageFix({ reason, isMain }: { reason: Outage; isMain?: boolean }): ReactNode {
  const { permissions } = useApp();
  const fixes: Partial<Record<Outage, [label: string, fix: () => void]>> = {
    unauthorized: ['Open settings', permissions.openAppSettings],
    bluetoothOff: ['Turn on Bluetooth', permissions.askToTurnBluetoothOn],
    locationOff: ['Open Location settings', permissions.openLocationSettings],
  };
  const fix = fixes[reason];
  return (
    fix && (
      <Button
        label={fix[0]}
        variant={isMain ? 'primary' : 'outline'}
        size={isMain ? 'regular' : 'small'}
        onPress={fix[1]}
      />
    )
  );
}

export function OutageNotice({ reason }: { reason: Outage | null }): ReactNode {
  if (reason === null || reason === 'starting') return null;
  const { title, why, nextStep } = OUTAGES[reason];
  return (
    <Notice icon={BluetoothOff} title={title} text={`${why} ${nextStep}`}>
      <OutageFix reason={reason} />
    </Notice>
  );
}

/** For screens that are not scanning, but are about to. */
export function BlockerNotice(): ReactNode {
  return <OutageNotice reason={useStore(useApp().permissions.store, ({ blocker }) => blocker)} />;
}
