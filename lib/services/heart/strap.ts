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
const RESUBSCRIBE_AFTER_MS = 3 * SECOND_MS;

interface StrapListener {
  onPulse(pulse: Pulse): void;
  /** Only for beats that count: neither zero nor without skin contact. */
  onSample(sample: HrSample): void;
}

/** Subscribes, and again after each failure, until cancelled. */
function listenToMeasurements(
  { subscribe }: Connection,
  key: number,
  clock: Core['clock'],
  { onPulse, onSample }: StrapListener,
): Cancel {
  let isListening = true;
  let unsubscribe: Cancel;
  /** One timer serves both waits: for the next value, and before the next try. */
  let cancelTimer = watchForSilence();

  function watchForSilence(): Cancel {
    return clock.after(SILENT_AFTER_MS, () => onPulse({ state: 'silent' }));
  }

  function onValue(value: Uint8Array): void {
    const t = clock.catchUp();
    const beat = parseHeartRate(value);
    // An overdue timer that has just run may have ended the session.
    if (!beat || !isListening) return;
    cancelTimer();
    cancelTimer = watchForSilence();
    if (!isUsableBeat(beat)) return onPulse({ state: 'noContact' });
    onPulse({ state: 'beating', bpm: beat.bpm });
    onSample({ t, bpm: beat.bpm, rr: beat.rrMs.map(Math.round) });
  }

  function onFailure({ message }: Error): void {
    unsubscribe();
    cancelTimer();
    cancelTimer = clock.after(RESUBSCRIBE_AFTER_MS, () => {
      cancelTimer = watchForSilence();
      unsubscribe = subscribe(key, 'notify', onValue, onFailure);
    });
    onPulse({ state: 'failed', problem: message });
  }

  unsubscribe = subscribe(key, 'notify', onValue, onFailure);
  return () => {
    isListening = false;
    cancelTimer();
    unsubscribe();
  };
}

/** Stays connected to a strap until cancelled. */
export function followStrap(
  { links, clock, scans }: Core,
  deviceId: string,
  listener: StrapListener,
): Cancel {
  const { onPulse } = listener;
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

  function onConnect(connection: Connection): Cancel | void {
    stopScanning?.();
    stopScanning = null;
    const { services } = connection;
    const measurement = findCharacteristic(services, SERVICE.heartRate, CHARACTERISTIC.heartRateMeasurement);
    if (!measurement) return fail('This device does not offer the standard heart rate measurement.');

    const stopListening = listenToMeasurements(connection, measurement.key, clock, listener);
    return () => {
      stopListening();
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
