import type { Clock } from '@/lib/phone/clock';
import type { BleClient, ConnectAttempt, ConnectRequest, Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { PhoneSystem } from '@/types/phone';
import { SECOND_MS } from '@/utils/time';

import { bleFailure } from './failure';

export const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_AFTER_MS = 3 * SECOND_MS;

export interface LinkKeeper {
  /** For a long wait: lets Android connect at its leisure, which costs far less battery. */
  isPatient?: boolean;
  /** Called for each connection. What it returns is called when that connection ends. */
  onConnect(connection: Connection): Cancel | void;
  onFailure?(error: unknown): void;
}

/** Connections, shared: a second connect to one device would drop the first. The last user closes it. */
export interface Links {
  open(deviceId: string, request: ConnectRequest): ConnectAttempt;
  /** Connects, and connects again after each drop or failure, until cancelled. */
  keep(deviceId: string, keeper: LinkKeeper): Cancel;
}

interface SharedLink {
  attempt: ConnectAttempt;
  users: Set<ConnectRequest>;
}

export function createLinks(ble: BleClient, clock: Clock, os: PhoneSystem['os']): Links {
  const links = new Map<string, SharedLink>();

  function forget(deviceId: string, link: SharedLink): void {
    if (links.get(deviceId) !== link) return;
    links.delete(deviceId);
    link.attempt.close();
  }

  function connect(deviceId: string, timeoutMs: number | null): SharedLink {
    const onDisconnect = (): void => {
      forget(deviceId, link);
      link.users.forEach((user) => user.onDisconnect());
    };
    const link: SharedLink = {
      attempt: ble.connect(deviceId, { timeoutMs, onDisconnect }),
      users: new Set(),
    };
    link.attempt.ready.catch(() => forget(deviceId, link));
    links.set(deviceId, link);
    return link;
  }

  function open(deviceId: string, request: ConnectRequest): ConnectAttempt {
    const joined = links.get(deviceId);
    const link = joined ?? connect(deviceId, request.timeoutMs);
    link.users.add(request);
    let giveUp: (failure: Error) => void;
    const ready = new Promise<Connection>((resolve, reject) => {
      giveUp = reject;
      link.attempt.ready.then(resolve, reject);
    });
    const leave = (failure: Error): void => {
      giveUp(failure);
      link.users.delete(request);
      if (link.users.size === 0) forget(deviceId, link);
    };
    // The attempt that this user joins may be one that waits for ever.
    if (joined && request.timeoutMs !== null) {
      const cancelTimeout = clock.after(request.timeoutMs, () => leave(bleFailure('connectFailed')));
      ready.then(cancelTimeout, cancelTimeout);
    }
    return { ready, close: () => leave(bleFailure('cancelled')) };
  }

  function keep(deviceId: string, keeper: LinkKeeper): Cancel {
    // A suspended iPhone runs no timers, but the system completes a pending connection and wakes the app.
    const timeoutMs = os === 'ios' || keeper.isPatient ? null : CONNECT_TIMEOUT_MS;
    let isKept = true;
    let attempt: ConnectAttempt;
    let cleanUp: Cancel | void;

    function endConnection(): void {
      const last = cleanUp;
      cleanUp = undefined;
      last?.();
    }

    function tryConnecting(): void {
      endConnection();
      attempt = open(deviceId, { timeoutMs, onDisconnect: tryConnecting });
      attempt.ready.then(
        (connection) => {
          if (isKept) cleanUp = keeper.onConnect(connection);
        },
        (error: unknown) => {
          if (!isKept) return;
          cleanUp = clock.after(RETRY_AFTER_MS, tryConnecting);
          keeper.onFailure?.(error);
        },
      );
    }

    tryConnecting();
    return () => {
      isKept = false;
      endConnection();
      attempt.close();
    };
  }

  return { open, keep };
}
