import { filtersFor } from '@/lib/ble/fingerprint';
import { type ScanNeed, screenOffFilters } from '@/lib/ble/scanPolicy';
import type { Cancel } from '@/types/common';
import type { Deafness } from '@/types/listening';
import type { Phone } from '@/types/phone';
import type { Fingerprint } from '@/types/records';

import type { Core } from '../core';
import { createMatcher } from '../search/matcher';

const needFor = (device: Fingerprint): ScanNeed => ({ kind: 'sighting', filters: filtersFor(device) });

/** An iPhone completes a pending connection even while it is locked and the app is suspended. */
const canRelyOnConnection = ({ system }: Phone, device: Fingerprint): boolean =>
  system.os === 'ios' && device.connectable;

export function canWatchWithScreenOff(phone: Phone, device: Fingerprint): boolean {
  return canRelyOnConnection(phone, device) || screenOffFilters(needFor(device), phone.system.os).length > 0;
}

export interface WatchListener {
  deafness(): Deafness | null;
  /** Called as time passes, since a look-alike counts only once the saved address has had its chance. */
  review(now: number): void;
  stop(): void;
}

/** `onSighting` is given the look-alikes that were heard, or none if it was the saved address itself. */
export function listenFor(
  { scans, links, phone, access }: Core,
  device: Fingerprint,
  ruledOut: Set<string>,
  onSighting: (lookAlikeIds: string[]) => void,
): WatchListener {
  const matcher = createMatcher(device, ruledOut);
  const claim = scans.claim(needFor(device), (heard) => {
    if (matcher.hear(heard)) onSighting([]);
  });
  let stopConnecting: Cancel | null = null;

  function steerConnection(): void {
    // A device that connects to this phone as it wakes may never advertise, but it does answer.
    if (device.connectable && !access.blocker()) {
      stopConnecting ??= links.keep(device.deviceId, { isPatient: true, onConnect: () => onSighting([]) });
    } else {
      stopConnecting?.();
      stopConnecting = null;
    }
  }
  steerConnection();
  const stopFollowingAccess = access.onChange(steerConnection);

  return {
    deafness: () => (stopConnecting && canRelyOnConnection(phone, device) ? null : claim.deafness()),
    review(now) {
      const { deviceId, candidates } = matcher.review(now);
      const ids = deviceId ? [deviceId] : candidates.map((candidate) => candidate.deviceId);
      if (ids.length > 0) onSighting(ids);
    },
    stop() {
      stopFollowingAccess();
      stopConnecting?.();
      claim.release();
    },
  };
}
