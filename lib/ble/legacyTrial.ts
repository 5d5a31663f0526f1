import { SECOND_MS } from '@/utils/time';

import type { Nearby } from './nearby';
import type { ScanNeed } from './scanPolicy';

/** A trial lasts for this many of the device's own gaps between packets. */
const TRIAL_GAPS = 3;
const SHORTEST_TRIAL_MS = 3 * SECOND_MS;
/** A device that has been silent for this long cannot be tested. */
const GONE_AFTER_MS = 20 * SECOND_MS;

/**
 * Android does not say whether a short advertisement was an extended one. So a followed device is tried with a
 * legacy scan: if that hears it, it stays with those, and if not, it goes back to extended scans.
 */
export interface LegacyTrial {
  /** `legacySince` is when the running scan started, if it is a legacy one. */
  judge(need: ScanNeed, legacySince: number | null, now: number): ScanNeed;
}

function trialMs(times: number[]): number {
  const spanMs = (times.at(-1) ?? 0) - (times[0] ?? 0);
  return Math.max(SHORTEST_TRIAL_MS, (TRIAL_GAPS * spanMs) / Math.max(1, times.length - 1));
}

/** For one claim, whose device keeps its way of advertising when it changes address. */
export function createLegacyTrial(nearby: Nearby): LegacyTrial {
  let verdict: 'legacy' | 'extended' | null = null;

  return {
    judge(need, legacySince, now) {
      // Gaps of a few seconds only delay a sighting.
      if (need.extended || need.kind === 'sighting') return need;
      const [device] = need.filters
        .flatMap((filter) => (filter.by === 'address' ? (nearby.get(filter.address) ?? []) : []))
        .filter(({ lastSeenAt }) => now - lastSeenAt < GONE_AFTER_MS);
      // A device that went away during its trial gets another when it is back.
      if (!device && verdict === 'extended') verdict = null;
      if (device && verdict === null && legacySince !== null) {
        if (device.lastSeenAt > legacySince) verdict = 'legacy';
        else if (now - legacySince >= trialMs(device.history.times)) verdict = 'extended';
      }
      if (verdict === 'extended') return { ...need, extended: true };
      return { ...need, prefersLegacy: verdict === 'legacy' || device !== undefined };
    },
  };
}
