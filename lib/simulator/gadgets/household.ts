import { APPLE_COMPANY_ID } from '@/lib/protocols/apple';
import { encodeBeacon } from '@/lib/protocols/beacons';
import { SERVICE } from '@/lib/protocols/gatt';
import { fullUuid } from '@/lib/protocols/uuid';

import { HIDING_PLACES } from '../flat';
import { type Gadget, type GadgetSpec, createGadget } from '../gadget';
import { COMPANY, DISCOVERABLE, findMyAdvert, maker, serviceData } from './adverts';
import * as services from './services';

const EARBUDS_ADVERT = { ...maker(COMPANY.sony, '0400'), name: 'Pocket Buds', appearance: 0x0941 };

const HOUSEHOLD = {
  earbuds: () => ({
    label: 'Pocket Buds (hidden)',
    address: 'D4:3A:2C:71:9E:05',
    position: HIDING_PLACES[0],
    power: -53,
    intervalMs: 150,
    adverts: [EARBUDS_ADVERT],
    services: [services.battery(64)],
  }),
  watch: () => ({
    label: 'Trail Watch',
    address: 'C8:5B:11:40:A7:E2',
    position: { x: 9, y: 6.6 },
    intervalMs: 500,
    adverts: [
      {
        ...maker(COMPANY.garmin, '0B3C'),
        name: 'Trail Watch',
        appearance: 0x00c1,
        serviceUuids: [SERVICE.immediateAlert],
      },
    ],
    services: [services.immediateAlert(), services.battery(41)],
  }),
  band: () => ({
    label: 'Step Band (slow)',
    address: 'F1:07:6D:28:B3:4C',
    position: { x: 1.2, y: 6.4 },
    power: -64,
    intervalMs: 3000,
    adverts: [{ flags: DISCOVERABLE, name: 'Step Band' }],
  }),
  unnamedBuds: () => ({
    label: 'Unnamed earbuds',
    address: '5E:90:C4:1B:62:7A',
    position: { x: 4.2, y: 0.8 },
    adverts: [serviceData(0xfe2c, '0040A1B2C3D4')],
    on: false,
  }),
  neighboursBuds: () => ({
    label: 'A neighbour’s Pocket Buds',
    address: 'D4:3A:2C:18:44:B9',
    position: { x: -1.5, y: 3 },
    adverts: [EARBUDS_ADVERT],
    on: false,
  }),
  phone: () => ({
    label: 'Someone’s iPhone',
    address: '6B:22:F0:8D:31:C6',
    position: { x: 1.4, y: 2.4 },
    intervalMs: 400,
    adverts: [maker(APPLE_COMPANY_ID, '1005471C5A09E3')],
  }),
  strap: () => ({
    label: 'Heart strap',
    address: 'E6:4F:93:0A:5D:18',
    position: { x: 4.3, y: 4.2 },
    intervalMs: 500,
    adverts: [
      { flags: DISCOVERABLE, name: 'Chest Strap', appearance: 0x0341, serviceUuids: [SERVICE.heartRate] },
    ],
    services: [services.heartRate(), services.battery(92)],
  }),
  devBoard: () => ({
    label: 'Dev board',
    address: 'EA:12:7C:55:08:3F',
    position: { x: 3, y: 2.8 },
    power: -48,
    adverts: [
      {
        ...maker(COMPANY.nordic, '01'),
        name: 'Dev Board',
        txPower: 4,
        serviceUuids: [services.BOARD_SERVICE],
      },
    ],
    services: services.devBoardServices(),
  }),
  eddystone: () => ({
    label: 'Eddystone beacon',
    address: 'CC:78:AB:60:2E:91',
    position: { x: 4.4, y: 2.6 },
    power: -52,
    intervalMs: 300,
    adverts: [
      encodeBeacon({ type: 'eddystoneUrl', url: 'https://example.com/flat', txPower: -11 }),
      encodeBeacon({
        type: 'eddystoneUid',
        namespace: 'f1a7000000000000beef',
        instance: '000000000007',
        txPower: -11,
      }),
      encodeBeacon({ type: 'eddystoneTlm', battMv: 2950, tempC: 19.5, advCount: 81_230, secCount: 864_000 }),
    ],
  }),
  iBeacon: () => ({
    label: 'iBeacon',
    address: 'DA:61:0E:37:F4:20',
    position: { x: 6, y: 1 },
    intervalMs: 1000,
    adverts: [
      encodeBeacon({
        type: 'iBeacon',
        uuid: '5a1f0c3e-7b2d-4c69-8e41-d09b6a73f215',
        major: 4,
        minor: 12,
        txPower: -58,
      }),
    ],
  }),
  airTag: () => ({
    label: 'A stranger’s AirTag',
    address: 'F7:B0:45:9C:13:6E',
    position: { x: 6, y: 5 },
    intervalMs: 2000,
    adverts: [findMyAdvert('airTag', '5C'.repeat(22))],
    services: [services.airTagSound()],
  }),
  tile: () => ({
    label: 'Tile on the keys',
    address: 'E0:2D:88:76:CA:53',
    position: { x: 3.4, y: 6.2 },
    intervalMs: 2000,
    adverts: [{ serviceUuids: [fullUuid(0xfeed)], ...serviceData(0xfeed, '020091E4377BC20D56A8') }],
  }),
} satisfies Record<string, () => GadgetSpec>;

export type Household = Record<keyof typeof HOUSEHOLD, Gadget>;

export function createHousehold(): Household {
  return Object.fromEntries(
    Object.entries(HOUSEHOLD).map(([key, spec]) => [key, createGadget(spec())]),
  ) as Household;
}

/** What the Scanner, the heart monitor and the tracker check need. None can be taken for a lost thing's model. */
export function toolkitOf({ strap, devBoard, eddystone, iBeacon, airTag, tile }: Household): Gadget[] {
  return [strap, devBoard, eddystone, iBeacon, airTag, tile];
}
