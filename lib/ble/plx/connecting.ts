import { State, type BleManager, type Device, type Subscription } from 'react-native-ble-plx';

import { bleFailure } from '@/lib/ble/failure';
import type { BleFailure, ConnectAttempt, Connection, ConnectRequest } from '@/types/ble';
import { toConnectFailure } from './errors';
import { openLink, type Link } from './link';

/** iOS answers a cancel only once the link is down, which a connection that never came up may not report. */
const CANCEL_PATIENCE_MS = 2000;
/** On Android the library makes up to two native calls before it connects, and a cancel can fall between them. */
const MAX_CANCELS = 3;

export interface Connecting {
  connect(deviceId: string, request: ConnectRequest): ConnectAttempt;
  /** Drops a connection that no attempt owns. */
  dropUnclaimed(deviceId: string): void;
}

export function createConnecting(getManager: () => BleManager): Connecting {
  const claimed = new Set<string>();
  /** A new attempt waits for the last one's teardown, which would otherwise cancel it. */
  const teardowns = new Map<string, Promise<void>>();

  function cancelConnection(deviceId: string): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, CANCEL_PATIENCE_MS);
      const done = (): void => {
        clearTimeout(timer);
        resolve();
      };
      // Both systems reject a cancel that finds no established connection.
      getManager().cancelDeviceConnection(deviceId).then(done, done);
    });
  }

  function tearDown(deviceId: string, isStillConnecting: () => boolean): void {
    async function cancelUntilSettled(): Promise<void> {
      let cancels = 0;
      do await cancelConnection(deviceId);
      while (isStillConnecting() && ++cancels < MAX_CANCELS);
    }
    const teardown = cancelUntilSettled().then(() => {
      if (teardowns.get(deviceId) === teardown) teardowns.delete(deviceId);
    });
    teardowns.set(deviceId, teardown);
  }

  /** With Bluetooth off, Android reports only that the device disconnected. */
  async function explain(error: unknown): Promise<BleFailure> {
    try {
      if ((await getManager().state()) === State.PoweredOff) return bleFailure('bluetoothOff');
    } catch {
      // The first error is the one to report.
    }
    return toConnectFailure(error);
  }

  function connect(deviceId: string, { timeoutMs, onDisconnect }: ConnectRequest): ConnectAttempt {
    let ended = false;
    let hasAskedToConnect = false;
    let isConnecting = false;
    let link: Link | null = null;
    let dropWatch: Subscription | null = null;
    let rejectReady: (failure: BleFailure) => void;

    function end(): void {
      ended = true;
      claimed.delete(deviceId);
      dropWatch?.remove();
    }

    function giveUp(failure: BleFailure): void {
      if (ended) return;
      end();
      link?.end(null);
      if (hasAskedToConnect) tearDown(deviceId, () => isConnecting);
      rejectReady(failure);
    }

    function onDropped(): void {
      if (ended) return;
      if (!link) return giveUp(bleFailure('connectFailed'));
      end();
      link.end(bleFailure('disconnected'));
      onDisconnect();
    }

    async function reachDevice(): Promise<Device> {
      // The timeout is the library's, since JavaScript timers stall with the screen off.
      const options = timeoutMs === null ? { autoConnect: true } : { timeout: Math.ceil(timeoutMs) };
      const manager = getManager();
      hasAskedToConnect = isConnecting = true;
      try {
        return await manager.connectToDevice(deviceId, options);
      } finally {
        isConnecting = false;
      }
    }

    async function establish(resolveReady: (connection: Connection) => void): Promise<void> {
      await teardowns.get(deviceId);
      if (ended) return;
      const device = await reachDevice();
      if (ended) return;
      // Not earlier: a failed or cancelled attempt also ends with a disconnection event.
      dropWatch = device.onDisconnected(onDropped);
      const opened = await openLink(device);
      if (ended) return;
      link = opened;
      resolveReady(opened.connection);
    }

    claimed.add(deviceId);
    const ready = new Promise<Connection>((resolve, reject) => {
      rejectReady = reject;
      establish(resolve).catch(async (error: unknown) => {
        if (!ended) giveUp(await explain(error));
      });
    });
    // A caller that closes the attempt need not listen for the outcome.
    ready.catch(() => undefined);
    return { ready, close: () => giveUp(bleFailure('cancelled')) };
  }

  return {
    connect,
    dropUnclaimed(deviceId) {
      if (!claimed.has(deviceId)) tearDown(deviceId, () => false);
    },
  };
}
