import { CONNECT_TIMEOUT_MS } from '@/lib/ble/links';
import { CHARACTERISTIC, SERVICE, findCharacteristic } from '@/lib/protocols/gatt';
import type { Ringing } from '@/lib/stores/search';
import type { Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';
import { messageOf } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

const RING_FOR_MS = 20 * SECOND_MS;
/** How long hanging up waits for the device to take the "off" command. */
const SILENCE_WITHIN_MS = SECOND_MS;
const ALERT_LEVEL = { off: 0, high: 2 };

export const CANNOT_RING =
  'This device cannot ring: it has no standard alert. Its maker’s app may be able to.';

function alertWriter({ services, write }: Connection): (level: number) => Promise<void> {
  const alert = findCharacteristic(services, SERVICE.immediateAlert, CHARACTERISTIC.alertLevel);
  if (!alert) throw new Error(CANNOT_RING);
  const kind = alert.properties.includes('writeWithoutResponse') ? 'writeWithoutResponse' : 'write';
  return (level) => write(alert.key, Uint8Array.of(level), kind);
}

/** Rings a device through its Immediate Alert service. The last state reported is `idle` or `failed`. */
export function ring({ links, clock }: Core, deviceId: string, onChange: (ringing: Ringing) => void): Cancel {
  let setLevel: ((level: number) => Promise<void>) | undefined;
  let cancelTimeout: Cancel | undefined;
  let isOver = false;

  function finish(result: Ringing = { state: 'idle' }): void {
    if (isOver) return;
    isOver = true;
    cancelTimeout?.();
    onChange(result);
    if (!setLevel) return link.close();
    clock.after(SILENCE_WITHIN_MS, link.close);
    setLevel(ALERT_LEVEL.off).then(link.close, link.close);
  }

  onChange({ state: 'connecting' });
  const link = links.open(deviceId, { timeoutMs: CONNECT_TIMEOUT_MS, onDisconnect: () => finish() });
  link.ready
    .then(async (connection) => {
      if (isOver) return;
      setLevel = alertWriter(connection);
      await setLevel(ALERT_LEVEL.high);
      if (isOver) return;
      cancelTimeout = clock.after(RING_FOR_MS, finish);
      onChange({ state: 'ringing' });
    })
    .catch((error: unknown) => finish({ state: 'failed', problem: messageOf(error) }));
  return () => finish();
}
