import { bleFailure } from '@/lib/ble/failure';
import type { Connection, GattService } from '@/types/ble';
import type { Cancel } from '@/types/common';

import type { Firmware, Gadget, SimCharacteristic } from './gadget';
import type { Timeline } from './timeline';

const MTU = 185;
const REPLY_AFTER_MS = 30;

interface Link {
  gadget: Gadget;
  timeline: Timeline;
  isOpen(): boolean;
  hangUp(): void;
  onDrop(listener: () => void): Cancel;
  /** Tells the phone that the radio had something for the app. */
  onEvent(): void;
  measure(): number | null;
}

/** A device's side of one connection. */
export function serve({ gadget, timeline, isOpen, hangUp, onDrop, onEvent, measure }: Link): Connection {
  const characteristics = new Map<number, SimCharacteristic>();
  const descriptorValues = new Map<number, Uint8Array>();
  const subscribers = new Map<number, (value: Uint8Array) => void>();
  let lastKey = 0;

  function keyFor<T>(table: Map<number, T>, attribute: T): number {
    table.set(++lastKey, attribute);
    return lastKey;
  }

  const services: GattService[] = (gadget.services ?? []).map((service) => ({
    key: ++lastKey,
    uuid: service.uuid,
    characteristics: service.characteristics.map((characteristic) => ({
      key: keyFor(characteristics, characteristic),
      uuid: characteristic.uuid,
      properties: characteristic.properties,
      descriptors: (characteristic.descriptors ?? []).map(({ uuid, value }) => ({
        key: keyFor(descriptorValues, value),
        uuid,
      })),
    })),
  }));

  function firmwareFor(key: number): Firmware {
    function notify(value: Uint8Array): void {
      if (!isOpen()) return;
      onEvent();
      subscribers.get(key)?.(value);
    }
    return { gadget, now: timeline.now(), notify, hangUp };
  }

  async function reply<T>(work: () => T): Promise<T> {
    await new Promise<void>((resolve) => timeline.after(REPLY_AFTER_MS, resolve));
    if (!isOpen()) throw bleFailure('disconnected');
    onEvent();
    const result = work();
    if (!isOpen()) throw bleFailure('disconnected');
    return result;
  }

  function permitted(key: number, property: 'read' | 'write' | 'writeWithoutResponse'): SimCharacteristic {
    const characteristic = characteristics.get(key);
    if (characteristic?.refusal) throw bleFailure(characteristic.refusal);
    if (characteristic?.properties.includes(property)) return characteristic;
    throw bleFailure(property === 'read' ? 'readNotPermitted' : 'writeNotPermitted');
  }

  function stream(key: number): Cancel | undefined {
    const source = characteristics.get(key)?.stream;
    if (!source) return;
    const stop = timeline.every(source.everyMs, () => {
      if (!isOpen()) return stop();
      const firmware = firmwareFor(key);
      const value = source.next(firmware);
      if (value) firmware.notify(value);
    });
    return stop;
  }

  return {
    mtu: MTU,
    services,
    read: (key) => reply(() => permitted(key, 'read').value ?? new Uint8Array()),
    readDescriptor: (key) => reply(() => descriptorValues.get(key) ?? new Uint8Array()),
    write: (key, value, kind) =>
      reply(() => {
        const characteristic = permitted(key, kind);
        characteristic.value = value;
        characteristic.onWrite?.(value, firmwareFor(key));
      }),
    subscribe(key, kind, onValue, onFailure) {
      if (!characteristics.get(key)?.properties.includes(kind)) {
        return timeline.after(REPLY_AFTER_MS, () => onFailure(bleFailure('other', `it cannot ${kind}`)));
      }
      subscribers.set(key, onValue);
      const stopStream = stream(key);
      const ignoreDrop = onDrop(() => onFailure(bleFailure('disconnected')));
      return () => {
        subscribers.delete(key);
        ignoreDrop();
        stopStream?.();
      };
    },
    readRssi: () => reply(() => measure() ?? 127),
  };
}
