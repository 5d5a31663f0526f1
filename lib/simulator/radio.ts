import { bleFailure } from '@/lib/ble/failure';
import { scanNeedsLocation } from '@/lib/phone/system';
import type { AdvertFields } from '@/lib/protocols/advert';
import type { BleClient, BleFailureCode, RadioState, ScanRequest } from '@/types/ble';
import { SECOND_MS } from '@/utils/time';

import { type RadioParts, connectTo, radioFault } from './connecting';
import type { HandsetState } from './handset';
import { type Reception, deviceIdOn, passes, receive } from './reception';
import type { Transmission } from './world';

const ANDROID_START_LIMIT = { starts: 5, windowMs: 30 * SECOND_MS };
/** A balanced scan listens for two seconds in every five. */
const BALANCED = { listenMs: 2 * SECOND_MS, periodMs: 5 * SECOND_MS };

export interface SimulatedRadio extends BleClient {
  /** Ends the running scan with an error, as a phone's Bluetooth stack sometimes does. */
  breakScan(): void;
}

interface Scan extends ScanRequest {
  startedAt: number;
  reported: Set<string>;
}

/** A BleClient that is as strict as the platform that its handset imitates. */
export function createSimulatedRadio(parts: RadioParts): SimulatedRadio {
  const { handset, app, world, timeline } = parts;
  const { store, profile, scanStartTimes } = handset;
  const { system } = profile;
  const receptions = new WeakMap<AdvertFields, Reception | null>();
  let scan: Scan | null = null;

  function setScan(next: Scan | null): void {
    scan = next;
    app.set({ scanning: next !== null });
  }

  function fail(code: BleFailureCode): void {
    const failed = scan;
    if (!failed) return;
    setScan(null);
    failed.onFailure(bleFailure(code));
  }

  const lacksLocation = (): boolean => scanNeedsLocation(system) && !store.getState().locationOn;

  function isListening({ filters, mode, startedAt }: Scan): boolean {
    const { locked, frozen, notice } = store.getState();
    if (frozen) return false;
    const ageMs = timeline.now() - startedAt;
    if (radioFault(handset) || lacksLocation() || ageMs > profile.scanDecaysAfterMs) return false;
    if (locked && filters.length === 0) return false;
    if (system.os === 'ios') return true;
    if (locked && !notice) return false;
    return mode === 'lowLatency' || ageMs % BALANCED.periodMs < BALANCED.listenMs;
  }

  function onTransmission({ gadget, advert, rssi }: Transmission): void {
    if (!scan || !isListening(scan)) return;
    if (!receptions.has(advert)) receptions.set(advert, receive(system, advert));
    const reception = receptions.get(advert);
    const { filters, reported } = scan;
    if (!reception) return;
    if (filters.length > 0 && !filters.some((filter) => passes(filter, gadget.address, reception.advert)))
      return;
    const deviceId = deviceIdOn(system, gadget.address);
    if (system.os === 'ios') {
      if (store.getState().locked && reported.has(deviceId)) return;
      reported.add(deviceId);
      app.wake();
    }
    scan.onPacket({
      deviceId,
      rssi,
      connectable: gadget.services !== null,
      payload: reception.payload,
      cachedName: null,
    });
  }

  function startFault(): BleFailureCode | null {
    const recentStarts = scanStartTimes.filter((at) => timeline.now() - at < ANDROID_START_LIMIT.windowMs);
    const isRationed = system.os === 'android' && recentStarts.length >= ANDROID_START_LIMIT.starts;
    return radioFault(handset) ?? (lacksLocation() ? 'locationOff' : isRationed ? 'scanFailed' : null);
  }

  function radioStateOf({ bluetoothOn, scanPermission }: HandsetState): RadioState {
    if (system.os === 'ios' && scanPermission !== 'granted') return 'unauthorized';
    return bluetoothOn ? 'on' : 'off';
  }

  app.own(world.onTransmission(onTransmission));
  app.follow(radioStateOf, (state) => state !== 'on' && fail(radioFault(handset) ?? 'scanFailed'));

  return {
    onRadioState(listener) {
      listener(radioStateOf(store.getState()));
      return app.follow(radioStateOf, listener);
    },
    async startScan(request) {
      if (!app.isAlive()) return;
      if (scan) throw new Error('A scan was started over a running one, which leaks on a phone.');
      const fault = startFault();
      const filters = request.filters.filter(({ by }) => system.os === 'android' || by === 'serviceUuid');
      scanStartTimes.push(timeline.now());
      handset.outputs.emit({ at: timeline.now(), scanStart: true });
      setScan({ ...request, filters, startedAt: timeline.now(), reported: new Set() });
      if (fault) fail(fault);
    },
    stopScan: async () => setScan(null),
    connect: (deviceId, request) => connectTo(parts, deviceId, request),
    breakScan: () => fail('scanFailed'),
  };
}
