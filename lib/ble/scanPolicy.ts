import type { ScanFilter, ScanRequest } from '@/types/ble';
import type { PhoneSystem } from '@/types/phone';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

/** Android refuses the sixth start in 30 s. The window is a little longer than that, to be safe. */
export const MAX_STARTS = 4;
export const START_WINDOW_MS = 31 * SECOND_MS;
/** Android 14 quietly demotes a scan after ten minutes. */
export const RENEW_AFTER_MS = 4 * MINUTE_MS;

export interface ScanNeed {
  /** `stream` wants every packet, quickly; `sighting` only wants to learn that a device is there. */
  kind: 'stream' | 'sighting';
  /** What must get through, also with the screen off. Without filters a need is met on screen only. */
  filters: ScanFilter[];
  /** Asks to hear other devices as well while the screen is on. */
  lookAround?: boolean;
}

export type ScanPlan = Pick<ScanRequest, 'filters' | 'mode'>;

export interface ScanSituation {
  os: PhoneSystem['os'];
  visible: boolean;
}

const keyOf = (filter: ScanFilter): string => JSON.stringify(filter);

export const isWide = (plan: ScanPlan): boolean => plan.filters.length === 0;

export const samePlan = (a: ScanPlan, b: ScanPlan): boolean =>
  a.mode === b.mode && a.filters.map(keyOf).join() === b.filters.map(keyOf).join();

/** A locked iPhone reports a device once, and only by its service UUID. */
export function screenOffFilters(need: ScanNeed, os: PhoneSystem['os']): ScanFilter[] {
  if (os === 'android') return need.filters;
  return need.kind === 'sighting' ? need.filters.filter(({ by }) => by === 'serviceUuid') : [];
}

/** The one scan that meets all the needs that can be met, or null if there are none. */
export function planFor(needs: ScanNeed[], { os, visible }: ScanSituation): ScanPlan | null {
  const active = visible ? needs : needs.filter((need) => screenOffFilters(need, os).length > 0);
  if (active.length === 0) return null;
  const mode = active.some(({ kind }) => kind === 'stream') ? 'lowLatency' : 'balanced';
  const wantsAll = os === 'ios' || active.some((need) => need.lookAround || need.filters.length === 0);
  if (visible && wantsAll) return { filters: [], mode };
  const filters = active.flatMap((need) => screenOffFilters(need, os));
  return { filters: [...new Map(filters.map((filter) => [keyOf(filter), filter])).values()], mode };
}

export function meets(plan: ScanPlan, need: ScanNeed, { os, visible }: ScanSituation): boolean {
  if (isWide(plan)) return visible;
  const passed = new Set(plan.filters.map(keyOf));
  const needed = screenOffFilters(need, os);
  return needed.length > 0 && needed.every((filter) => passed.has(keyOf(filter)));
}

/** How many unused starts a change must find, so that one is left for when the screen goes off. */
export function freeStartsNeeded(
  current: ScanPlan | null,
  next: ScanPlan,
  needs: ScanNeed[],
  situation: ScanSituation,
): number {
  if (isWide(next)) return needs.some((need) => need.filters.length > 0) ? 2 : 1;
  // Narrowing early is only a precaution, so it also leaves a start for going back to a list.
  return current && isWide(current) && situation.visible ? 3 : 1;
}
