import type { Characteristic, Device } from 'react-native-ble-plx';

import { bleFailure } from '@/lib/ble/failure';
import { fromBase64, toBase64 } from '@/lib/protocols/bytes';
import type { BleFailure, Connection, Link } from '@/types/ble';
import type { Cancel } from '@/types/common';
import { toConnectFailure, toGattFailure } from './errors';
import { type GattTable, discoverGattTable } from './gattTable';
import { RSSI_UNAVAILABLE } from './packets';

const LARGEST_MTU = 517;
const SUBSCRIPTION_TYPES = { notify: 'notification', indicate: 'indication' } as const;
const UNKNOWN_ATTRIBUTE = 'the device has no such attribute';

export interface OpenLink {
  link: Link;
  /** Ends every subscription, with the failure if there is one, and makes later calls fail. */
  end(failure: BleFailure | null): void;
}

/** Android negotiates when asked; iOS has done so by itself and only reports the result. */
async function negotiateMtu(device: Device): Promise<number> {
  try {
    return (await device.requestMTU(LARGEST_MTU)).mtu;
  } catch {
    return device.mtu;
  }
}

/** Puts a connected device behind the app's Link. */
export function openLink(device: Device): OpenLink {
  const subscriptions = new Set<(failure: BleFailure | null) => void>();
  let ended = false;

  async function operate<Target, Result>(
    target: Target | undefined,
    operation: (target: Target) => Promise<Result>,
    toFailure = toGattFailure,
  ): Promise<Result> {
    if (ended) throw bleFailure('disconnected');
    if (!target) throw bleFailure('other', UNKNOWN_ATTRIBUTE);
    try {
      return await operation(target);
    } catch (error) {
      throw ended ? bleFailure('disconnected') : toFailure(error);
    }
  }

  function subscribe(
    target: Characteristic | undefined,
    kind: 'notify' | 'indicate',
    onValue: (value: Uint8Array) => void,
    onFailure: (failure: BleFailure) => void,
  ): Cancel {
    const characteristic = ended ? undefined : target;
    // Removing a monitor reports "cancelled" to it, and iOS follows every error with the same.
    const monitor = characteristic?.monitor(
      (error, changed) => {
        if (!changed) finish(toGattFailure(error));
        else if (subscriptions.has(finish)) onValue(fromBase64(changed.value ?? ''));
      },
      undefined,
      SUBSCRIPTION_TYPES[kind],
    );

    function finish(failure: BleFailure | null): void {
      if (!subscriptions.delete(finish)) return;
      monitor?.remove();
      if (failure) onFailure(failure);
    }

    subscriptions.add(finish);
    if (!monitor) {
      const failure = ended ? bleFailure('disconnected') : bleFailure('other', UNKNOWN_ATTRIBUTE);
      void Promise.resolve(failure).then(finish);
    }
    return () => finish(null);
  }

  async function readRssi(): Promise<number> {
    const { rssi } = await operate(device, (target) => target.readRSSI());
    return rssi ?? RSSI_UNAVAILABLE;
  }

  function connectionTo({ services, characteristics, descriptors }: GattTable, mtu: number): Connection {
    return {
      mtu,
      services,
      readRssi,
      subscribe: (key, ...rest) => subscribe(characteristics.get(key), ...rest),
      async read(key) {
        const { value } = await operate(characteristics.get(key), (target) => target.read());
        return fromBase64(value ?? '');
      },
      async readDescriptor(key) {
        const { value } = await operate(descriptors.get(key), (target) => target.read());
        return fromBase64(value ?? '');
      },
      async write(key, value, kind) {
        const base64 = toBase64(value);
        await operate(characteristics.get(key), (target) =>
          kind === 'write' ? target.writeWithResponse(base64) : target.writeWithoutResponse(base64),
        );
      },
    };
  }

  async function discover(): Promise<Connection> {
    const table = await operate(device, discoverGattTable, toConnectFailure);
    const mtu = await operate(device, negotiateMtu);
    if (ended) throw bleFailure('disconnected');
    return connectionTo(table, mtu);
  }

  return {
    link: { readRssi, discover },
    end(failure) {
      ended = true;
      for (const finish of [...subscriptions]) finish(failure);
    },
  };
}
