import type { Clock } from '@/lib/phone/clock';
import type { BleClient, ConnectAttempt, ConnectRequest, Connection, Link } from '@/types/ble';

import { bleFailure } from './failure';
import { withSharedSubscriptions } from './sharedSubscriptions';
import { withTimeLimits } from './timeLimits';

interface SharedLink extends ConnectAttempt<Link> {
  users: Set<{ onDisconnect(): void }>;
}

/** All users get the one discovery. After a failure, the next user tries again. */
function withOneDiscovery({ readRssi, discover }: Link): Link {
  let discovery: Promise<Connection> | null = null;
  function discoverOnce(): Promise<Connection> {
    if (!discovery) {
      discovery = discover().then(withSharedSubscriptions);
      discovery.catch(() => (discovery = null));
    }
    return discovery;
  }
  return { readRssi, discover: discoverOnce };
}

/** Like the radio's `connect`, but for any number of users per device. The last to leave closes the link. */
export function shareLinks(ble: BleClient, clock: Clock): BleClient['connect'] {
  const links = new Map<string, SharedLink>();

  function forget(deviceId: string, link: SharedLink): void {
    if (links.get(deviceId) !== link) return;
    links.delete(deviceId);
    link.close();
  }

  function connect(deviceId: string, { timeoutMs, isSpeculative }: ConnectRequest): SharedLink {
    const onDisconnect = (): void => {
      forget(deviceId, link);
      link.users.forEach((user) => user.onDisconnect());
    };
    const { ready, close } = ble.connect(deviceId, { timeoutMs, isSpeculative, onDisconnect });
    const link: SharedLink = {
      ready: ready.then((raw) => withOneDiscovery(withTimeLimits(raw, clock))),
      close,
      users: new Set(),
    };
    link.ready.catch(() => forget(deviceId, link));
    links.set(deviceId, link);
    return link;
  }

  return (deviceId, request) => {
    const joined = links.get(deviceId);
    const link = joined ?? connect(deviceId, request);
    let giveUp: (failure: Error) => void;
    let isLinked = false;
    const user = {
      onDisconnect: () => (isLinked ? request.onDisconnect() : leave(bleFailure('disconnected'))),
    };
    const ready = new Promise<Link>((resolve, reject) => {
      giveUp = reject;
      link.ready.then((linked) => {
        isLinked = true;
        resolve(linked);
      }, reject);
    });
    function leave(failure: Error): void {
      giveUp(failure);
      link.users.delete(user);
      if (link.users.size === 0) forget(deviceId, link);
    }
    link.users.add(user);
    // The attempt that this user joins may be one that waits for ever.
    if (joined && request.timeoutMs !== null) {
      const cancelTimeout = clock.after(request.timeoutMs, () => leave(bleFailure('connectFailed')));
      ready.then(cancelTimeout, cancelTimeout);
    }
    return { ready, close: () => leave(bleFailure('cancelled')) };
  };
}
