import type { Clock } from '@/lib/phone/clock';
import type { BleClient, BleFailure, Packet } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { Deafness, NearbyDevice } from '@/types/listening';
import type { Phone } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { SECOND_MS } from '@/utils/time';

import type { Access } from './access';
import type { Nearby } from './nearby';
import * as policy from './scanPolicy';
import type { ScanNeed, ScanPlan, ScanSituation } from './scanPolicy';

const REVIEW_EVERY_MS = SECOND_MS;
/** Location going off ends results without any error, so it has to be looked for. */
const RECHECK_ACCESS_EVERY_MS = 3 * SECOND_MS;
const RETRY_AFTER_MS = 4 * SECOND_MS;
/** A start always seems to succeed; a failure, if there is one, follows within this time. */
const PROVEN_AFTER_MS = 2 * SECOND_MS;
/** Bridges the gap between one list closing and the next screen opening. */
const LINGER_MS = 3 * SECOND_MS;

export interface ScanClaim {
  update(need: ScanNeed): void;
  /** Null while this claim's devices would be heard. */
  deafness(): Deafness | null;
  /** Since when every device has been let through, or null if that is not so now. */
  wideSince(): number | null;
  release(options?: { linger: boolean }): void;
}

/** The only caller of startScan and stopScan. Everything that listens holds a claim on its one scan. */
export interface ScanOwner {
  claim(need: ScanNeed, onDevice?: (device: NearbyDevice) => void): ScanClaim;
}

interface Parts {
  ble: BleClient;
  phone: Phone;
  clock: Clock;
  access: Access;
  nearby: Nearby;
}

export function createScanOwner({ ble, phone, clock, access, nearby }: Parts): ScanOwner {
  const inTurn = createQueue();
  let claims: { need: ScanNeed; onDevice?(device: NearbyDevice): void }[] = [];
  let scan: { plan: ScanPlan; startedAt: number; wideSince: number | null } | null = null;
  let failure: { deafness: Deafness; retryAt: number } | null = null;
  let startTimes: number[] = [];
  let lingerUntil = 0;
  let timers: Cancel[] = [];

  const situation = (): ScanSituation => ({ os: phone.system.os, visible: phone.screen.isVisible() });

  function onPacket(packet: Packet): void {
    const device = nearby.record(packet, clock.catchUp());
    failure = null;
    if (device) for (const claim of claims) claim.onDevice?.(device);
  }

  function onFailure({ code }: BleFailure): void {
    const isBlocker = code === 'bluetoothOff' || code === 'unauthorized' || code === 'locationOff';
    failure = { deafness: isBlocker ? code : 'scanFailed', retryAt: clock.now() + RETRY_AFTER_MS };
    stop();
    void access.recheck();
  }

  function stop(): void {
    if (!scan) return;
    scan = null;
    void inTurn(() => ble.stopScan());
  }

  function start(plan: ScanPlan, now: number): void {
    const wideSince = policy.isWide(plan) ? (scan?.wideSince ?? now) : null;
    stop();
    const started = { plan, startedAt: now, wideSince };
    scan = started;
    if (phone.system.os === 'android') startTimes.push(now);
    void inTurn(async () => {
      if (scan === started) await ble.startScan({ ...plan, onPacket, onFailure });
    });
  }

  function steer(now: number): void {
    const needs = claims.map(({ need }) => need);
    const here = situation();
    if (access.blocker()) return stop();
    const plan = policy.planFor(needs, here);
    if (!plan) return now < lingerUntil && here.visible ? undefined : stop();

    if (scan && now - scan.startedAt >= PROVEN_AFTER_MS) failure = null;
    const isFresh = scan && now - scan.startedAt < policy.RENEW_AFTER_MS;
    if (scan && isFresh && policy.samePlan(scan.plan, plan)) return;
    if (!scan && failure && now < failure.retryAt) return;

    startTimes = startTimes.filter((at) => now - at < policy.START_WINDOW_MS);
    const freeStarts = policy.MAX_STARTS - startTimes.length;
    if (freeStarts >= policy.freeStartsNeeded(scan?.plan ?? null, plan, needs, here)) return start(plan, now);

    // The last start cannot go to a wide scan, but it can still let a search or a watch hear its device.
    const narrow = policy.planFor(needs, { ...here, visible: false });
    const current = scan?.plan;
    const isJobDeaf = needs.some(
      (need) => need.filters.length > 0 && !(current && policy.meets(current, need, here)),
    );
    if (freeStarts > 0 && narrow && isJobDeaf) start(narrow, now);
  }

  function review(): void {
    steer(clock.now());
    const isBusy = claims.length > 0 || scan !== null;
    if (isBusy === timers.length > 0) return;
    timers.forEach((cancel) => cancel());
    timers = isBusy
      ? [clock.every(REVIEW_EVERY_MS, review), clock.every(RECHECK_ACCESS_EVERY_MS, access.recheck)]
      : [];
    if (!isBusy) failure = null;
  }

  function deafnessFor(need: ScanNeed): Deafness | null {
    const here = situation();
    const blocker = access.blocker();
    if (blocker) return blocker;
    if (!here.visible) {
      const staysAwake = here.os === 'ios' || phone.background.worksInPocket;
      if (!staysAwake || policy.screenOffFilters(need, here.os).length === 0) return 'paused';
    }
    if (failure) return failure.deafness;
    return scan && policy.meets(scan.plan, need, here) ? null : 'rationed';
  }

  access.onChange(() => {
    // A failure caused by the blocker is over when the blocker is.
    if (access.blocker()) failure = null;
    review();
  });
  phone.screen.onChange(review);

  return {
    claim(need, onDevice) {
      const claim = { need, onDevice };
      claims = [...claims, claim];
      lingerUntil = 0;
      review();
      return {
        update(next) {
          claim.need = next;
          review();
        },
        deafness: () => deafnessFor(claim.need),
        wideSince: () => (phone.screen.isVisible() && !failure ? (scan?.wideSince ?? null) : null),
        release(options) {
          claims = claims.filter((other) => other !== claim);
          lingerUntil = options?.linger && claims.length === 0 ? clock.now() + LINGER_MS : 0;
          review();
        },
      };
    },
  };
}
