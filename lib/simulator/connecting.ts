import { bleFailure } from '@/lib/ble/failure';
import type { BleFailureCode, ConnectAttempt, ConnectRequest, Connection } from '@/types/ble';
import { createListeners } from '@/utils/listeners';

import type { Gadget } from './gadget';
import { serve } from './gattServer';
import type { Handset } from './handset';
import type { AppProcess } from './process';
import { deviceIdOn } from './reception';
import type { Timeline } from './timeline';
import type { World } from './world';

const CHECK_EVERY_MS = 300;

export interface RadioParts {
  handset: Handset;
  app: AppProcess;
  world: World;
  timeline: Timeline;
}

export function radioFault({ store }: Handset): BleFailureCode | null {
  const { bluetoothOn, scanPermission } = store.getState();
  if (scanPermission !== 'granted') return 'unauthorized';
  return bluetoothOn ? null : 'bluetoothOff';
}

export function connectTo(parts: RadioParts, deviceId: string, request: ConnectRequest): ConnectAttempt {
  const { handset, app, world, timeline } = parts;
  const giveUpAt = timeline.now() + (request.timeoutMs ?? Infinity);
  let peer: Gadget | undefined;
  let isOpen = true;
  const drops = createListeners();
  let settle: { resolve(connection: Connection): void; reject(failure: Error): void };
  const ready = new Promise<Connection>((resolve, reject) => (settle = { resolve, reject }));

  const count = (change: number): void =>
    app.set({ connections: handset.store.getState().connections + change });

  function end(code: BleFailureCode): void {
    if (!isOpen) return;
    isOpen = false;
    stopChecking();
    count(-1);
    if (peer) peer.connected = false;
    if (!app.isAlive()) return;
    settle.reject(bleFailure(code));
    if (code === 'cancelled') return;
    app.wake();
    drops.emit();
    if (peer) request.onDisconnect();
  }

  const answers = (gadget: Gadget): boolean =>
    gadget.services !== null &&
    deviceIdOn(handset.profile.system, gadget.address) === deviceId &&
    world.signalOf(gadget) !== null;

  function check(): void {
    const fault = radioFault(handset);
    if (fault) return end(fault);
    if (peer) return world.signalOf(peer) === null ? end('disconnected') : undefined;
    const gadget = [...world.gadgets].find(answers);
    if (!gadget) return timeline.now() >= giveUpAt ? end('connectFailed') : undefined;
    if (gadget.connected) throw new Error(`A second connection to ${gadget.label} would drop the first.`);
    peer = gadget;
    gadget.connected = true;
    app.wake();
    const link = {
      isOpen: () => isOpen,
      hangUp: () => end('disconnected'),
      measure: () => world.measure(gadget),
    };
    settle.resolve(serve({ gadget, timeline, onEvent: app.wake, onDrop: drops.add, ...link }));
  }

  const stopChecking = timeline.every(CHECK_EVERY_MS, check);
  count(1);
  return { ready, close: app.own(() => end('cancelled')) };
}
