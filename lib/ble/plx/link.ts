import type { Device } from 'react-native-ble-plx';

import { bleFailure } from '@/lib/ble/failure';
import { fromBase64, toBase64 } from '@/lib/protocols/bytes';
import type { BleFailure, Connection } from '@/types/ble';
import { toGattFailure } from './errors';
import { discoverGattTable } from './gattTable';
import { RSSI_UNAVAILABLE } from './packets';

const LARGEST_MTU = 517;
const SUBSCRIPTION_TYPES = { notify: 'notification', indicate: 'indication' } as const;
const UNKNOWN_ATTRIBUTE = 'the device has no such attribute';

export interface Link {
  connection: Connection;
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

/** Discovers a connected device's attributes and puts them behind the app's Connection. */
export async function openLink(device: Device): Promise<Link> {
  const { services, characteristics, descriptors } = await discoverGattTable(device);
  const mtu = await negotiateMtu(device);
  const subscriptions = new Set<(failure: BleFailure | null) => void>();
  let ended = false;

  async function operate<Target, Result>(
    target: Target | undefined,
    operation: (target: Target) => Promise<Result>,
  ): Promise<Result> {
    if (ended) throw bleFailure('disconnected');
    if (!target) throw bleFailure('other', UNKNOWN_ATTRIBUTE);
    try {
      return await operation(target);
    } catch (error) {
      throw ended ? bleFailure('disconnected') : toGattFailure(error);
    }
  }

  const subscribe: Connection['subscribe'] = (key, kind, onValue, onFailure) => {
    const characteristic = ended ? undefined : characteristics.get(key);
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
  };

  return {
    connection: {
      mtu,
      services,
      subscribe,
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
      async readRssi() {
        const { rssi } = await operate(device, (target) => target.readRSSI());
        return rssi ?? RSSI_UNAVAILABLE;
      },
    },
    end(failure) {
      ended = true;
      for (const finish of [...subscriptions]) finish(failure);
    },
  };
}
