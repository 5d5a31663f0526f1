import type { Clock } from '@/lib/phone/clock';
import type { BleClient, RadioState } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { Grants, Phone } from '@/types/phone';
import { sameJson } from '@/utils/json';
import { createListeners } from '@/utils/listeners';
import { SECOND_MS } from '@/utils/time';

import type { Blocker } from './outage';

const RECHECK_EVERY_MS = 2 * SECOND_MS;
/** The system announces no end to these, and the user can end them without leaving the app. */
const UNANNOUNCED: (Blocker | null)[] = ['locationOff', 'unauthorized'];

/** Whether the phone lets the app use Bluetooth, kept up to date. */
export interface Access {
  /** Starts to follow the radio, which makes iOS ask for permission. */
  open(): void;
  recheck(): Promise<void>;
  blocker(): Blocker | null;
  mayNotify(): boolean;
  onChange(listener: () => void): Cancel;
}

function blockerOf(radio: RadioState, grants: Grants | null): Blocker | null {
  if (radio === 'unsupported') return 'unsupported';
  if (radio === 'unauthorized' || grants?.scanning === false) return 'unauthorized';
  if (radio === 'off') return 'bluetoothOff';
  if (radio === 'unknown' || !grants) return 'starting';
  return grants.locationOn ? null : 'locationOff';
}

export function createAccess(ble: BleClient, phone: Phone): Access {
  const changes = createListeners();
  let radio: RadioState = 'unknown';
  let grants: Grants | null = null;
  let isOpen = false;

  async function recheck(): Promise<void> {
    // If the system will not say, the scan itself is the test: it fails with the true reason.
    const latest = await phone.permissions
      .check()
      .catch(() => grants ?? { scanning: true, locationOn: true, notifications: false });
    if (sameJson(latest, grants)) return;
    grants = latest;
    changes.emit();
  }

  phone.screen.onChange((visible) => {
    if (visible) void recheck();
  });

  return {
    open() {
      if (isOpen) return;
      isOpen = true;
      ble.onRadioState((state) => {
        radio = state;
        changes.emit();
      });
    },
    recheck,
    blocker: () => blockerOf(radio, grants),
    mayNotify: () => grants?.notifications === true,
    onChange: changes.add,
  };
}

/**
 * Returns a function to call after each change. It has access rechecked during a scan, since Location going off
 * ends results without any error, and while the screen shows a blocker that could end unannounced.
 */
export function pollAccess(
  access: Access,
  clock: Clock,
): (state: { isScanning: boolean; visible: boolean }) => void {
  let stopPolling: Cancel | null = null;
  return ({ isScanning, visible }) => {
    if (isScanning || (visible && UNANNOUNCED.includes(access.blocker()))) {
      stopPolling ??= clock.every(RECHECK_EVERY_MS, access.recheck);
    } else {
      stopPolling?.();
      stopPolling = null;
    }
  };
}
