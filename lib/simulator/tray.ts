import type { Launch, Tray } from '@/lib/phone/tray';

import type { Handset } from './handset';
import type { AppProcess } from './process';
import type { Timeline } from './timeline';

export const NO_ANSWER = new Promise<never>(() => undefined);

function takeLaunch(handset: Handset): Launch | null {
  const tapped = handset.pendingTaps.splice(0).at(-1);
  if (tapped === undefined)
    return handset.launchIntent ? { route: handset.launchIntent, isReplay: true } : null;
  if (handset.profile.system.os === 'android') handset.launchIntent = tapped;
  return { route: tapped, isReplay: false };
}

export function createSimulatedTray(handset: Handset, app: AppProcess, timeline: Timeline): Tray {
  const { post, withdraw, scheduledAlerts, pendingTaps, store } = handset;
  const launch = takeLaunch(handset);

  function call(change: () => void): Promise<void> {
    if (store.getState().notificationFault === 'neverAnswers') return NO_ANSWER;
    if (app.isAlive()) change();
    return Promise.resolve();
  }

  function cancel(ids: string[]): Promise<void> {
    if (store.getState().notificationFault !== 'cancelFails') return call(() => ids.forEach(withdraw));
    return Promise.reject(new Error('The notification could not be cancelled.'));
  }

  return {
    display: (alert) => call(() => post(alert)),
    schedule: (alert, delayMs) =>
      call(() => {
        scheduledAlerts.get(alert.id)?.();
        const onDue = (): void => {
          scheduledAlerts.delete(alert.id);
          post(alert);
        };
        scheduledAlerts.set(alert.id, timeline.after(delayMs, onDue));
      }),
    cancel: (id) => cancel([id]),
    cancelAll: () => cancel([...scheduledAlerts.keys(), ...store.getState().alerts.map(({ id }) => id)]),
    onPress: (listener) =>
      app.own(handset.taps.add(() => pendingTaps.splice(0).forEach((route) => listener(route)))),
    launch: async () => launch,
  };
}
