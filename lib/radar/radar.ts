import type { Radar, RadarReading } from '@/types/radar';

import { withoutFade } from './fade';
import { LOST_AFTER_MS, barOf, intervalOf, isUsableRssi, smooth, zoneOf } from './formulas';
import { createHeldZone } from './heldZone';
import { createNoiseDetector } from './noise';
import { createStaircase } from './staircase';
import { createTrend } from './trend';

/** One unbroken spell of hearing the device, from its first packet until it is lost. */
interface Contact extends Radar {
  isLost(now: number): boolean;
}

function createContact(firstAt: number, firstRssi: number): Contact {
  const detectNoise = createNoiseDetector();
  const channelOffsetDb = createStaircase(firstAt, firstRssi);
  const trend = createTrend();
  const heldZone = createHeldZone(zoneOf(firstRssi));
  let smoothed = firstRssi;
  let lastHeardAt = firstAt;
  let isNoisy = false;

  const isLost = (now: number): boolean => now - lastHeardAt > LOST_AFTER_MS;

  return {
    isLost,
    hear(at, rssi) {
      isNoisy = detectNoise(at, rssi);
      const levelled = rssi - channelOffsetDb(at, rssi);
      const level = isNoisy ? withoutFade(levelled, smoothed, at - lastHeardAt) : rssi;
      smoothed = smooth(smoothed, level);
      lastHeardAt = at;
      trend.add(at, level, smoothed);
      heldZone.update(at, zoneOf(smoothed));
    },
    read(now) {
      if (isLost(now)) return { state: 'lost', lastHeardAt, lastSmoothed: smoothed };
      const bar = barOf(smoothed);
      const arrow = trend.arrowAt(now);
      return {
        state: 'live',
        lastHeardAt,
        smoothed,
        bar,
        zone: zoneOf(smoothed),
        heldZone: heldZone.at(now),
        arrow,
        firm: arrow !== 'steady' && (!isNoisy || trend.supports(arrow, now)),
        intervalMs: intervalOf(bar),
      };
    },
  };
}

export function createRadar(): Radar {
  let contact: Contact | null = null;
  return {
    hear(at, rssi) {
      if (!isUsableRssi(rssi)) return;
      if (contact === null || contact.isLost(at)) contact = createContact(at, rssi);
      contact.hear(at, rssi);
    },
    read: (now): RadarReading => contact?.read(now) ?? { state: 'waiting' },
  };
}
