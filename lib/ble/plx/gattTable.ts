import type { Characteristic, Descriptor, Device } from 'react-native-ble-plx';

import { fullUuid } from '@/lib/protocols/uuid';
import type { GattCharacteristic, GattProperty, GattService } from '@/types/ble';

/** Attributes go by the library's numeric ids, since a UUID reaches only the first of several that share it. */
export interface GattTable {
  services: GattService[];
  characteristics: Map<number, Characteristic>;
  descriptors: Map<number, Descriptor>;
}

const PROPERTY_FLAGS: [GattProperty, keyof Characteristic][] = [
  ['read', 'isReadable'],
  ['write', 'isWritableWithResponse'],
  ['writeWithoutResponse', 'isWritableWithoutResponse'],
  ['notify', 'isNotifiable'],
  ['indicate', 'isIndicatable'],
];

export async function discoverGattTable(device: Device): Promise<GattTable> {
  const characteristics = new Map<number, Characteristic>();
  const descriptors = new Map<number, Descriptor>();

  async function describe(characteristic: Characteristic): Promise<GattCharacteristic> {
    const own = await characteristic.descriptors();
    characteristics.set(characteristic.id, characteristic);
    for (const descriptor of own) descriptors.set(descriptor.id, descriptor);
    return {
      key: characteristic.id,
      uuid: fullUuid(characteristic.uuid),
      properties: PROPERTY_FLAGS.filter(([, flag]) => characteristic[flag]).map(([property]) => property),
      descriptors: own.map(({ id, uuid }) => ({ key: id, uuid: fullUuid(uuid) })),
    };
  }

  await device.discoverAllServicesAndCharacteristics();
  const services = await Promise.all(
    (await device.services()).map(async (service) => ({
      key: service.id,
      uuid: fullUuid(service.uuid),
      characteristics: await Promise.all((await service.characteristics()).map(describe)),
    })),
  );
  return { services, characteristics, descriptors };
}
