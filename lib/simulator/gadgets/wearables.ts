import type { AdvertFields } from '@/lib/protocols/advert';
import { encodeFastPair } from '@/lib/protocols/fastPair';
import { SECOND_MS } from '@/utils/time';

import type { Random } from '../random';
import { COMPANY, DISCOVERABLE, listing, maker, randomHex, serviceData } from './adverts';
import { battery } from './services';
import {
  type Model,
  USUAL_ROTATION_MS,
  type Wearable,
  audioPairing,
  batteryPercent,
  createThing,
  earbudsBattery,
} from './thing';

/** The room left for a name in Bose's packet. */
const BOSE_NAME_LENGTH = 26;

/** Each unit has its own four characters, in its paired name and on the air. */
export const galaxyBuds: Model<Wearable> = (random) => {
  const name = `Galaxy Buds3 Pro (${randomHex(random, 2)})`;
  const thing = createThing(random, {
    label: name,
    power: -54,
    intervalMs: 200,
    rotatesEveryMs: USUAL_ROTATION_MS,
    advert: () => ({ ...serviceData(0xfd69, `00${randomHex(random, 14)}`), name: `${name} LE` }),
  });
  return { ...thing, pairing: audioPairing(random, name) };
};

/** Every unit has the same name. */
export const sonyEarbuds: Model<Wearable> = (random) => {
  const name = 'WF-1000XM5';
  const thing = createThing(random, {
    label: `Sony ${name}`,
    services: [battery(batteryPercent(random))],
    advert: () => ({
      ...maker(COMPANY.sony, `0400${randomHex(random, 8)}`),
      ...listing(0xfd82, 0xfe03),
      name: `LE_${name}`,
    }),
  });
  return { ...thing, pairing: audioPairing(random, name) };
};

/** Its name is cut off on the air. */
export const boseEarbuds: Model<Wearable> = (random) => {
  const name = 'Bose QuietComfort Ultra Earbuds';
  const thing = createThing(random, {
    label: name,
    advert: () => ({
      ...maker(COMPANY.bose, `00${randomHex(random, 8)}`),
      ...listing(0xfebe),
      name: `LE-${name}`.slice(0, BOSE_NAME_LENGTH),
    }),
  });
  return { ...thing, pairing: audioPairing(random, name) };
};

/** Nothing but Fast Pair's three batteries says what they are. */
export const pixelBuds: Model<Wearable> = (random) => {
  const name = 'Pixel Buds Pro';
  const levels = earbudsBattery(random);
  const thing = createThing(random, {
    label: name,
    intervalMs: 240,
    rotatesEveryMs: USUAL_ROTATION_MS,
    advert: () => ({
      flags: DISCOVERABLE,
      serviceData: [encodeFastPair({ filter: random.bytes(4), salt: random.bytes(2), battery: levels })],
    }),
  });
  return { ...thing, pairing: audioPairing(random, name) };
};

/** Watches and bands bond over Low Energy, under the one address that they keep. */
function worn(random: Random, name: string, intervalMs: number, marks: AdvertFields): Wearable {
  const thing = createThing(random, {
    label: name,
    intervalMs,
    services: [battery(batteryPercent(random))],
    advert: () => ({ flags: DISCOVERABLE, ...marks, name }),
  });
  return { ...thing, pairing: { name, classicAddress: null, category: 'wearable', link: null } };
}

export const garminWatch: Model<Wearable> = (random) =>
  worn(random, 'Forerunner 265', SECOND_MS, { ...maker(COMPANY.garmin, '10A1'), ...listing(0xfe1f) });

export const slowBand: Model<Wearable> = (random) =>
  worn(random, `HUAWEI Band 8-${randomHex(random, 2).slice(1)}`, 8 * SECOND_MS, listing(0xfe86));

export const xiaomiBand: Model<Wearable> = (random) =>
  worn(random, `Xiaomi Smart Band 9 ${randomHex(random, 2)}`, 1.5 * SECOND_MS, listing(0xfe95));
