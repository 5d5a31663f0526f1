import notifee, { EventType, type Notification } from 'react-native-notify-kit';

import type { Notifications } from '@/types/phone';
import type { OnNotificationEvent } from './notificationEvents';

/** The tap that launches the app can arrive both as an event and as the initial notification. */
const SAME_TAP_WITHIN_MS = 3000;
/** A path within the app, never an address outside it. */
const OWN_ROUTE = /^\/(?![/\\])/;

export function createTaps(onEvent: OnNotificationEvent): Notifications['onTap'] {
  const listeners = new Set<(route: string) => void>();
  let last: { key: string; atMs: number } | null = null;
  let heldRoute: string | null = null;

  function onTapped(notification: Notification | undefined): void {
    const route = notification?.data?.route;
    if (typeof route !== 'string' || !OWN_ROUTE.test(route)) return;
    const tap = { key: `${notification?.id} ${route}`, atMs: Date.now() };
    if (last?.key === tap.key && Math.abs(tap.atMs - last.atMs) < SAME_TAP_WITHIN_MS) return;
    last = tap;
    if (listeners.size === 0) heldRoute = route;
    listeners.forEach((listener) => listener(route));
  }

  onEvent(({ type, detail }) => {
    if (type === EventType.PRESS) onTapped(detail.notification);
  });
  notifee.getInitialNotification().then(
    (initial) => {
      if (!last) onTapped(initial?.notification);
    },
    // The app then opens on its first screen.
    () => undefined,
  );

  return (listener) => {
    listeners.add(listener);
    const route = heldRoute;
    heldRoute = null;
    if (route !== null) listener(route);
    return () => void listeners.delete(listener);
  };
}
