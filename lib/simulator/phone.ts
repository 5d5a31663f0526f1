import { scanNeedsLocation } from '@/lib/phone/system';
import type { Background, Notifications, Permissions, Phone } from '@/types/phone';

import type { Handset } from './handset';
import type { AppProcess } from './process';
import type { Timeline } from './timeline';

function simulatedPermissions({ store, profile: { system } }: Handset, app: AppProcess): Permissions {
  /** The simulated owner allows whatever has not been refused beforehand. */
  async function ask(permission: 'scanPermission' | 'notifyPermission'): Promise<void> {
    if (store.getState()[permission] === 'unasked') app.set({ [permission]: 'granted' });
  }
  return {
    async check() {
      const { scanPermission, notifyPermission, locationOn } = store.getState();
      return {
        scanning: system.os === 'ios' || scanPermission === 'granted',
        locationOn: locationOn || !scanNeedsLocation(system),
        notifications: notifyPermission === 'granted',
      };
    },
    requestScanning: () => ask('scanPermission'),
    requestNotifications: () => ask('notifyPermission'),
    openAppSettings: async () => app.set({ openedSettings: 'app' }),
    openLocationSettings: async () => app.set({ openedSettings: 'location' }),
    askToTurnBluetoothOn: async () => app.set({ bluetoothOn: true }),
  };
}

function simulatedNotifications(handset: Handset, app: AppProcess, timeline: Timeline): Notifications {
  const { post, withdraw, scheduledNotes, pendingTaps, store } = handset;
  return {
    show: async (note) => void (app.isAlive() && post(note)),
    async schedule(note, delayMs) {
      if (!app.isAlive()) return;
      scheduledNotes.get(note.id)?.();
      const cancel = timeline.after(delayMs, () => post(note));
      scheduledNotes.set(note.id, cancel);
    },
    cancel: async (id) => void (app.isAlive() && withdraw(id)),
    cancelAll: async () =>
      [...scheduledNotes.keys(), ...store.getState().notes.map(({ id }) => id)].forEach(withdraw),
    onTap(listener) {
      const deliver = (): void => pendingTaps.splice(0).forEach((route) => listener(route));
      deliver();
      return app.own(handset.taps.add(deliver));
    },
  };
}

function simulatedBackground(
  { profile, store, stopPresses }: Handset,
  app: AppProcess,
  timeline: Timeline,
): Background {
  const { hasPocketModule, system } = profile;
  return {
    worksInPocket: hasPocketModule,
    async hold(notice) {
      if (system.os === 'ios') return;
      const { locked, notice: running } = store.getState();
      if (locked && !running) throw new Error('Android does not let a service start from the background.');
      app.set({ notice, wakeLockUntil: hasPocketModule ? timeline.now() + notice.wakeForMs : 0 });
    },
    release: async () => app.set({ notice: null, wakeLockUntil: 0 }),
    onStopPressed: (listener) => app.own(stopPresses.add(listener)),
    guardScreen: (on) => app.set({ screenGuarded: on && hasPocketModule && system.os === 'ios' }),
  };
}

export function createSimulatedPhone(handset: Handset, app: AppProcess, timeline: Timeline): Phone {
  const { store, outputs, profile } = handset;
  return {
    system: profile.system,
    time: app.time,
    screen: {
      isVisible: () => !store.getState().locked,
      onChange: (listener) => app.follow(({ locked }) => !locked, listener),
    },
    permissions: simulatedPermissions(handset, app),
    notifications: simulatedNotifications(handset, app, timeline),
    background: simulatedBackground(handset, app, timeline),
    sound: {
      open: async () => app.set({ audioOpen: true }),
      close: () => app.set({ audioOpen: false }),
      play(cue, volume) {
        if (!store.getState().audioOpen) return;
        app.wake();
        outputs.emit({ at: timeline.now(), cue, volume });
      },
    },
    vibrator: { buzz: (buzz) => outputs.emit({ at: timeline.now(), buzz }), stop: () => undefined },
    network: {
      onChange(listener) {
        listener(store.getState().online);
        return app.follow(({ online }) => online, listener);
      },
    },
    exports: {
      shareCsv: async (name, text) => app.set({ sharedFile: { name, text } }),
      deleteAll: async () => app.set({ sharedFile: null }),
    },
    announce: (announcement) => outputs.emit({ at: timeline.now(), announcement }),
  };
}
