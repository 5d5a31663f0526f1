import { type StoreApi, createStore } from 'zustand/vanilla';

import { scanNeedsLocation } from '@/lib/phone/system';
import type { Blocker } from '@/types/listening';
import type { PhoneSystem } from '@/types/phone';

import type { Core } from './core';

interface PermissionsState {
  blocker: Blocker | null;
  mayNotify: boolean;
}

export interface PermissionsService {
  store: StoreApi<PermissionsState>;
  system: PhoneSystem & { needsLocation: boolean };
  /** Asks for all that this system needs, then lets the user in whatever the answers were. */
  finishOnboarding(): Promise<void>;
  /** Resolves to whether notifications are allowed now. */
  askForNotifications(): Promise<boolean>;
  openAppSettings(): void;
  openLocationSettings(): void;
  askToTurnBluetoothOn(): void;
}

export function createPermissionsService({ phone, access, problems, settings }: Core): PermissionsService {
  const { permissions, system } = phone;
  const snapshot = (): PermissionsState => ({ blocker: access.blocker(), mayNotify: access.mayNotify() });
  const store = createStore(snapshot);
  access.onChange(() => store.setState(snapshot()));

  async function ask(request: Promise<void>): Promise<void> {
    await problems.attempt('The phone did not ask for the permission.', request);
    await access.recheck();
  }
  const open = (opening: Promise<void>): void =>
    void problems.attempt('Open the phone’s Settings yourself: the app could not.', opening);

  return {
    store,
    system: { ...system, needsLocation: scanNeedsLocation(system) },
    async finishOnboarding() {
      await ask(permissions.requestScanning());
      access.open();
      await ask(permissions.requestNotifications());
      await settings.change({ onboarded: true });
    },
    async askForNotifications() {
      await ask(permissions.requestNotifications());
      return access.mayNotify();
    },
    openAppSettings: () => open(permissions.openAppSettings()),
    openLocationSettings: () => open(permissions.openLocationSettings()),
    askToTurnBluetoothOn: () => open(permissions.askToTurnBluetoothOn()),
  };
}
