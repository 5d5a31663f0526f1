import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApp } from '@/lib/hooks/useApp';
import { DEAFNESS } from '@/lib/wording/signal';
import type { Deafness } from '@/types/listening';

/** The button that ends this kind of deafness, if there is one. */
export function DeafnessFix({ reason, isMain }: { reason: Deafness; isMain?: boolean }): ReactNode {
  const { permissions } = useApp();
  const fixes: Partial<Record<Deafness, [label: string, fix: () => void]>> = {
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

export function DeafnessNotice({ reason }: { reason: Deafness | null }): ReactNode {
  if (reason === null || reason === 'starting') return null;
  const { title, why, nextStep } = DEAFNESS[reason];
  return (
    <Notice icon={BluetoothOff} title={title} text={`${why} ${nextStep}`}>
      <DeafnessFix reason={reason} />
    </Notice>
  );
}

/** For screens that are not scanning, but are about to. */
export function BlockerNotice(): ReactNode {
  return <DeafnessNotice reason={useStore(useApp().permissions.store, ({ blocker }) => blocker)} />;
}
