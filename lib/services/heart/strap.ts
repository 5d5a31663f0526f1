import { CHARACTERISTIC, SERVICE, findCharacteristic } from '@/lib/protocols/gatt';
import { isUsableBeat, parseHeartRate } from '@/lib/protocols/heartRate';
import type { Pulse } from '@/lib/stores/heart';
import type { Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { HrSample } from '@/types/records';
import { messageOf } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

/** Straps report once a second. */
const SILENT_AFTER_MS = 5 * SECOND_MS;

interface StrapListener {
  onPulse(pulse: Pulse): void;
  /** Only for beats that count: neither zero nor without skin contact. */
  onSample(sample: HrSample): void;
}

/** Stays connected to a strap until cancelled. */
export function followStrap(
  { links, clock, scans }: Core,
  deviceId: string,
  listener: StrapListener,
): Cancel {
  const { onPulse, onSample } = listener;
  let isFollowing = true;
  let stopScanning: Cancel | null = null;

  const fail = (error: unknown): void => onPulse({ state: 'failed', problem: messageOf(error) });

  /** After Bluetooth restarts, Android connects to a random address only once a scan has seen it again. */
  function onFailure(error: unknown): void {
    stopScanning ??= scans.claim({
      kind: 'sighting',
      filters: [{ by: 'serviceUuid', uuid: SERVICE.heartRate }],
    }).release;
    fail(error);
  }

  function onConnect({ services, subscribe }: Connection): Cancel | void {
    stopScanning?.();
    stopScanning = null;
    const measurement = findCharacteristic(services, SERVICE.heartRate, CHARACTERISTIC.heartRateMeasurement);
    if (!measurement) return fail('This device does not offer the standard heart rate measurement.');

    const watchForSilence = (): Cancel => clock.after(SILENT_AFTER_MS, () => onPulse({ state: 'silent' }));
    let cancelSilence = watchForSilence();
    function onValue(value: Uint8Array): void {
      const t = clock.catchUp();
      const beat = parseHeartRate(value);
      if (!beat) return;
      cancelSilence();
      cancelSilence = watchForSilence();
      if (!isUsableBeat(beat)) return onPulse({ state: 'noContact' });
      onPulse({ state: 'beating', bpm: beat.bpm });
      onSample({ t, bpm: beat.bpm, rr: beat.rrMs.map(Math.round) });
    }
    const unsubscribe = subscribe(measurement.key, 'notify', onValue, fail);
    return () => {
      cancelSilence();
      unsubscribe();
      if (isFollowing) onPulse({ state: 'connecting' });
    };
  }

  const disconnect = links.keep(deviceId, { onConnect, onFailure });
  return () => {
    isFollowing = false;
    stopScanning?.();
    disconnect();
  };
}
