import { weightOf } from './average';
import { withoutFade } from './fade';
import { LOST_AFTER_MS, SMOOTHING_WEIGHT, smooth, zoneOf } from './formulas';
import { createHeldZone } from './heldZone';
import { createNoiseDetector } from './noise';
import type { Zone } from './reading';
import { createStaircase } from './staircase';
import { type ArrowReading, PRESENT_MS, createTrend } from './trend';

/** The packets from one device, from the first until the signal is lost. */
export interface Reception {
  /** Returns the packet's level as it went into the smoothing. */
  hear(at: number, rssi: number): number;
  isLost(now: number): boolean;
  lastHeardAt(): number;
  smoothed(): number;
  heldZoneAt(now: number): Zone;
  arrowAt(now: number, isMoving: boolean | null): ArrowReading;
}

/** A packet after a long gap counts for more, or the bar would go on climbing long after the person stops. */
function smoothOverGap(smoothed: number, level: number, gapMs: number): number {
  return smoothed + Math.max(SMOOTHING_WEIGHT, weightOf(gapMs, PRESENT_MS)) * (level - smoothed);
}

export function createReception(firstAt: number, firstRssi: number): Reception {
  const detectNoise = createNoiseDetector();
  const channelOffsetDb = createStaircase(firstAt, firstRssi);
  const trend = createTrend(firstAt, firstRssi);
  const heldZone = createHeldZone(zoneOf(firstRssi));
  let smoothed = firstRssi;
  let lastHeardAt = firstAt;
  let isNoisy = false;

  return {
    hear(at, rssi) {
      isNoisy = detectNoise(at, rssi);
      const levelled = rssi - channelOffsetDb(at, rssi);
      const gapMs = at - lastHeardAt;
      const level = isNoisy ? withoutFade(levelled, smoothed, gapMs) : rssi;
      smoothed = isNoisy ? smoothOverGap(smoothed, level, gapMs) : smooth(smoothed, level);
      lastHeardAt = at;
      trend.add(at, level, smoothed);
      heldZone.update(at, zoneOf(smoothed));
      return level;
    },
    isLost: (now) => now - lastHeardAt > LOST_AFTER_MS,
    lastHeardAt: () => lastHeardAt,
    smoothed: () => smoothed,
    heldZoneAt: heldZone.at,
    arrowAt: (now, isMoving) => trend.arrowAt(now, { isNoisy, isMoving }),
  };
}
