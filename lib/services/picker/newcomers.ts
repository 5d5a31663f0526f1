import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { hasStopped, mayContinue, overdueAfterMs } from '@/lib/identity/handover';
import type { DeviceRow } from '@/lib/stores/deviceList';
import { SECOND_MS } from '@/utils/time';

const NEW_FOR_MS = 30 * SECOND_MS;
/** No device is missed by a shorter silence. */
const SHORTEST_SILENCE_MS = 4 * SECOND_MS;
/** Among many devices, some are always just overdue by chance. */
const OVERDUE_MARGIN = 2;
/** At the edge of range, fades silence a device for many seconds at a time. */
const FAINT = { belowDbm: -82, shortestSilenceMs: 60 * SECOND_MS };
/** Fewer readings than this say nothing of a device's pace. */
const ENOUGH_READINGS = 4;

/** A device was heard after a silence that the phone listened through. */
interface Arrival {
  at: number;
  silentMs: number;
}

interface Track {
  seenAt: number;
  arrival: Arrival | null;
}

/** Of all the devices heard, those that have just been switched on or come into range. */
export type Newcomers = (rows: DeviceRow[], wideSince: number | null, now: number) => Set<NearbyDevice>;

/** Whether the silence was too long to be chance, going by these readings. */
function wasMissed(device: NearbyDevice, times: number[], silentMs: number): boolean {
  return silentMs >= OVERDUE_MARGIN * overdueAfterMs({ ...device, history: { times, rssis: [] } });
}

function arrivalOf(device: NearbyDevice, silentSince: number): Arrival | null {
  const { times } = device.history;
  const index = times.findIndex((time) => time > silentSince);
  const at = times[index] ?? device.lastSeenAt;
  const silentMs = at - silentSince;
  const before = times.slice(0, index);
  const isUsual = before.length >= ENOUGH_READINGS && !wasMissed(device, before, silentMs);
  return silentMs < SHORTEST_SILENCE_MS || isUsual ? null : { at, silentMs };
}

/** Whether the readings since an arrival show that the device would have been heard before it. */
function isConvincing(device: NearbyDevice, { at, silentMs }: Arrival): boolean {
  const { times, rssis } = device.history;
  const since = times.filter((time) => time >= at);
  if (since.length < ENOUGH_READINGS || !wasMissed(device, since, silentMs)) return false;
  const meanDbm = rssis.slice(-since.length).reduce((sum, rssi) => sum + rssi) / since.length;
  return meanDbm >= FAINT.belowDbm || silentMs >= FAINT.shortestSilenceMs;
}

/** Call it every second or so while listening. */
export function createNewcomers(): Newcomers {
  const tracks = new WeakMap<NearbyDevice, Track>();

  return (rows, wideSince, now) => {
    const quiet: NearbyDevice[] = [];
    const arrived: [NearbyDevice, Track][] = [];
    for (const { device } of rows) {
      let track = tracks.get(device);
      if (!track) tracks.set(device, (track = { seenAt: -Infinity, arrival: null }));
      if (track.seenAt === device.lastSeenAt) quiet.push(device);
      else if (wideSince !== null && device.lastSeenAt - track.seenAt >= SHORTEST_SILENCE_MS)
        track.arrival = arrivalOf(device, Math.max(track.seenAt, wideSince)) ?? track.arrival;
      track.seenAt = device.lastSeenAt;
      if (track.arrival && now - track.arrival.at <= NEW_FOR_MS) arrived.push([device, track]);
    }
    const fresh = new Set<NearbyDevice>();
    for (const [device, track] of arrived) {
      const { arrival } = track;
      if (!arrival || !isConvincing(device, arrival)) continue;
      const earlier = arrival.at === device.firstSeenAt && quiet.find((other) => mayContinue(other, device));
      if (!earlier) fresh.add(device);
      // It has only changed its address.
      else if (hasStopped(earlier, now)) track.arrival = null;
    }
    return fresh;
  };
}
