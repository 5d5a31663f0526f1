import type { Arrow, Zone } from '@/types/radar';

import { withoutFade } from './fade';
import { LOST_AFTER_MS, smooth, zoneOf } from './formulas';
import { createHeldZone } from './heldZone';
import { createNoiseDetector } from './noise';
import { createStaircase } from './staircase';
import { createTrend } from './trend';

/** The packets from one device, from the first until the signal is lost. */
export interface Reception {
  /** Returns the packet's level as it went into the smoothing. */
  hear(at: number, rssi: number): number;
  isLost(now: number): boolean;
  lastHeardAt(): number;
  smoothed(): number;
  heldZoneAt(now: number): Zone;
  arrowAt(now: number): { arrow: Arrow; firm: boolean };
}

export function createReception(firstAt: number, firstRssi: number): Reception {
  const detectNoise = createNoiseDetector();
  const channelOffsetDb = createStaircase(firstAt, firstRssi);
  const trend = createTrend();
  const heldZone = createHeldZone(zoneOf(firstRssi));
  let smoothed = firstRssi;
  let lastHeardAt = firstAt;
  let isNoisy = false;

  return {
    hear(at, rssi) {
      isNoisy = detectNoise(at, rssi);
      const levelled = rssi - channelOffsetDb(at, rssi);
      const level = isNoisy ? withoutFade(levelled, smoothed, at - lastHeardAt) : rssi;
      smoothed = smooth(smoothed, level);
      lastHeardAt = at;
      trend.add(at, level, smoothed);
      heldZone.update(at, zoneOf(smoothed));
      return level;
    },
    isLost: (now) => now - lastHeardAt > LOST_AFTER_MS,
    lastHeardAt: () => lastHeardAt,
    smoothed: () => smoothed,
    heldZoneAt: heldZone.at,
    arrowAt(now) {
      const arrow = trend.arrowAt(now);
      return { arrow, firm: arrow !== 'steady' && (!isNoisy || trend.supports(arrow, now)) };
    },
  };
}
