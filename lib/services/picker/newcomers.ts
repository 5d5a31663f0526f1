import { mayContinue, overdueAfterMs } from '@/lib/identity/handover';
import type { NearbyDevice } from '@/types/listening';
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

/** Of all the devices heard, those that have just been switched on or come into range. */
export type Newcomers = (devices: NearbyDevice[], wideSince: number | null, now: number) => Set<NearbyDevice>;

/** Whether the silence was too long to be chance, going by these readings. */
function wasMissed(device: NearbyDevice, times: number[], silentMs: number): boolean {
  return silentMs >= OVERDUE_MARGIN * overdueAfterMs({ ...device, history: { times, rssis: [] } });
}

function arrivalOf(device: NearbyDevice, seenAt: number, wideSince: number): Arrival | null {
  const silentSince = Math.max(seenAt, wideSince);
  if (device.lastSeenAt - silentSince < SHORTEST_SILENCE_MS) return null;
  const { times } = device.history;
  const index = times.findIndex((time) => time > silentSince);
  const at = times[index] ?? device.lastSeenAt;
  const silentMs = at - silentSince;
  const before = times.slice(0, index);
  const isUsual = before.length >= ENOUGH_READINGS && !wasMissed(device, before, silentMs);
  return silentMs < SHORTEST_SILENCE_MS || isUsual ? null : { at, silentMs };
}

/** Call it at least once a second while listening. */
export function createNewcomers(): Newcomers {
  const seenAt = new WeakMap<NearbyDevice, number>();
  const arrivals = new WeakMap<NearbyDevice, Arrival>();

  return (devices, wideSince, now) => {
    const quiet = devices.filter((device) => seenAt.get(device) === device.lastSeenAt);
    const isNew = (device: NearbyDevice): boolean => {
      const latest = wideSince !== null && arrivalOf(device, seenAt.get(device) ?? -Infinity, wideSince);
      seenAt.set(device, device.lastSeenAt);
      if (latest) arrivals.set(device, latest);
      const arrival = arrivals.get(device);
      if (!arrival || now - arrival.at > NEW_FOR_MS) return false;
      const since = device.history.times.filter((time) => time >= arrival.at);
      if (since.length < ENOUGH_READINGS || !wasMissed(device, since, arrival.silentMs)) return false;
      const meanDbm =
        device.history.rssis.slice(-since.length).reduce((sum, rssi) => sum + rssi) / since.length;
      if (meanDbm < FAINT.belowDbm && arrival.silentMs < FAINT.shortestSilenceMs) return false;
      return arrival.at !== device.firstSeenAt || !quiet.some((earlier) => mayContinue(earlier, device));
    };
    return new Set(devices.filter(isNew));
  };
}
