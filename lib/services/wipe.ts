import type { Database } from '@/lib/db/database';
import type { Phone } from '@/types/phone';
import type { KeyValueStore } from '@/types/storage';

import type { SettingsService } from './settings';

/** A service's own part in "Delete all data". */
export interface Resettable {
  /** Ends whatever is running or pending, and resolves once its last write is queued. */
  stop(): Promise<void> | void;
  /** Forgets all that it holds in memory. Called once the rows are gone. */
  reset(): void;
}

/** "Delete all data". */
export interface Wipe {
  register(service: Resettable): void;
  /** No service starts a job or stores anything new while this holds. */
  isUnderWay(): boolean;
  run(): Promise<void>;
}

interface Parts {
  db: Database;
  phone: Phone;
  settings: SettingsService;
  keyValue: KeyValueStore;
}

export async function openWipe({ db, phone, settings }: Parts): Promise<Wipe> {
  const services: Resettable[] = [];
  let isUnderWay = false;
  return {
    register: (service) => void services.push(service),
    isUnderWay: () => isUnderWay,
    async run() {
      isUnderWay = true;
      try {
        await Promise.all(services.map((service) => service.stop()));
        await db.wipe();
        services.forEach((service) => service.reset());
        await Promise.all([phone.notifications.cancelAll(), phone.exports.deleteAll()]);
        // Last, because it returns the app to onboarding, which would hide a failure above.
        await settings.wipe();
      } finally {
        isUnderWay = false;
      }
    },
  };
}
