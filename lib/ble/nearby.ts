import { parseAdvert } from '@/lib/protocols/advert';
import { parseBeacons } from '@/lib/protocols/beacons';
import { fromBase64 } from '@/lib/protocols/bytes';
import { guessIdentity } from '@/lib/protocols/identity';
import { flagTracker, identifyTracker } from '@/lib/protocols/trackers';
import { LOST_AFTER_MS, isUsableRssi, smooth } from '@/lib/radar/formulas';
import type { Advert } from '@/types/advert';
import type { Packet } from '@/types/ble';
import type { NearbyDevice } from '@/types/listening';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const HISTORY_MS = MINUTE_MS;
const FORGET_AFTER_MS = 2 * MINUTE_MS;
const SWEEP_EVERY_MS = 5 * SECOND_MS;
/** Enough for a beacon that takes turns between its frames. */
const REMEMBERED_PAYLOADS = 4;
/** Bounds a device that never stops inventing service UUIDs. */
const MAX_UUIDS = 16;

/** The devices heard lately. */
export interface Nearby {
  /** Null for a packet without a usable signal strength. */
  record(packet: Packet, at: number): NearbyDevice | null;
  get(deviceId: string): NearbyDevice | undefined;
  all(now: number): NearbyDevice[];
  clear(): void;
}

interface Entry extends NearbyDevice {
  payload: string;
  decoded: Map<string, Advert>;
}

function union(known: string[], more: string[]): string[] {
  if (more.every((item) => known.includes(item))) return known;
  return [...new Set([...known, ...more])].slice(0, MAX_UUIDS);
}

/** Fields add up across packets, since a device spreads them over adverts and scan responses. */
function absorb(entry: Entry, advert: Advert): void {
  entry.advertisedName = advert.name ?? entry.advertisedName;
  entry.txPower = advert.txPower ?? entry.txPower;
  entry.manufacturerId ??= advert.manufacturerData[0]?.companyId ?? null;
  entry.serviceUuids = union(entry.serviceUuids, advert.serviceUuids);
  entry.serviceDataUuids = union(
    entry.serviceDataUuids,
    advert.serviceData.map(({ uuid }) => uuid),
  );
  const guess = guessIdentity(advert);
  entry.identity = {
    maker: guess.maker ?? entry.identity.maker,
    label: guess.label ?? entry.identity.label,
    kind: guess.kind ?? entry.identity.kind,
  };
  for (const frame of parseBeacons(advert)) {
    const others = entry.beacons.filter(({ type }) => type !== frame.type);
    entry.beacons = [...others, frame].sort((a, b) => a.type.localeCompare(b.type));
  }
}

/** Nearly every packet repeats an earlier one, so each payload is decoded once. */
function takePayload(entry: Entry, payload: string): void {
  let advert = entry.decoded.get(payload);
  if (!advert) {
    advert = parseAdvert(fromBase64(payload));
    if (entry.decoded.size >= REMEMBERED_PAYLOADS) entry.decoded.clear();
    entry.decoded.set(payload, advert);
    absorb(entry, advert);
  }
  // Also for a remembered payload, since a tag goes back and forth between near its owner and away.
  if (identifyTracker(advert)) entry.tracker = flagTracker(advert);
  entry.payload = payload;
  entry.advert = advert;
}

const NO_ADVERT = parseAdvert(new Uint8Array());

function newEntry({ deviceId, rssi }: Packet, at: number): Entry {
  return {
    deviceId,
    advertisedName: null,
    name: null,
    manufacturerId: null,
    serviceUuids: [],
    serviceDataUuids: [],
    connectable: false,
    rssi,
    smoothedRssi: rssi,
    txPower: null,
    advert: NO_ADVERT,
    identity: { maker: null, label: null, kind: null },
    beacons: [],
    tracker: null,
    firstSeenAt: at,
    appearedAt: at,
    lastSeenAt: at,
    history: { times: [], rssis: [] },
    payload: '',
    decoded: new Map(),
  };
}

export function createNearby(): Nearby {
  const entries = new Map<string, Entry>();
  let sweepAt = 0;

  function sweep(now: number): void {
    sweepAt = now + SWEEP_EVERY_MS;
    entries.forEach(({ deviceId, lastSeenAt, history }) => {
      if (now - lastSeenAt > FORGET_AFTER_MS) entries.delete(deviceId);
      let old = 0;
      while ((history.times[old] ?? now) < now - HISTORY_MS) old += 1;
      history.times.splice(0, old);
      history.rssis.splice(0, old);
    });
  }

  return {
    record(packet, at) {
      const { rssi } = packet;
      if (!isUsableRssi(rssi)) return null;
      if (at >= sweepAt) sweep(at);
      let entry = entries.get(packet.deviceId);
      if (!entry) {
        entry = newEntry(packet, at);
        entries.set(packet.deviceId, entry);
      }
      if (packet.payload !== entry.payload) takePayload(entry, packet.payload);
      const cameBack = at - entry.lastSeenAt > LOST_AFTER_MS;
      if (cameBack) entry.appearedAt = at;
      entry.smoothedRssi = smooth(cameBack ? null : entry.smoothedRssi, rssi);
      entry.rssi = rssi;
      entry.lastSeenAt = at;
      entry.connectable ||= packet.connectable;
      entry.name = entry.advertisedName ?? packet.cachedName ?? entry.name;
      entry.history.times.push(at);
      entry.history.rssis.push(rssi);
      return entry;
    },
    get: (deviceId) => entries.get(deviceId),
    all(now) {
      if (now >= sweepAt) sweep(now);
      return [...entries.values()];
    },
    clear: () => entries.clear(),
  };
}
