import type { Notifications } from '@/types/phone';
import type { Tray } from './tray';

/** The tap that launches the app can arrive a second time, as a press. */
const SAME_TAP_WITHIN_MS = 3000;
/** A path within the app, never an address outside it. */
const OWN_ROUTE = /^\/(?![/\\])/;

export function createTaps(tray: Tray, now: () => number): Notifications['onTap'] {
  const listeners = new Set<(route: string) => void>();
  let heldRoute: string | null = null;
  let launchTap: { route: unknown; at: number } | null = null;
  let wasPressed = false;

  function deliver(route: unknown): void {
    if (typeof route !== 'string' || !OWN_ROUTE.test(route)) return;
    if (listeners.size === 0) heldRoute = route;
    listeners.forEach((listener) => listener(route));
  }

  tray.onPress((route) => {
    const isLaunchTap =
      launchTap !== null && launchTap.route === route && now() - launchTap.at < SAME_TAP_WITHIN_MS;
    launchTap = null;
    wasPressed = true;
    if (!isLaunchTap) deliver(route);
  });
  tray.launch().then(
    (launch) => {
      if (!launch || launch.isReplay || wasPressed) return;
      launchTap = { route: launch.route, at: now() };
      deliver(launch.route);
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
