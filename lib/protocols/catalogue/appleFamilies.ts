import type { Product } from '@/types/records';
import {
  APPLE_COMPANY_ID,
  APPLE_MESSAGE,
  parseAirPods,
  readFindMy,
  splitAppleMessages,
  type AppleMessage,
} from '../apple';
import { uint8At } from '../numbers';
import { identified, plainProduct, tagOrBeacon, type Family } from './family';
import { knownBattery, mergeProducts, UNKNOWN_PRODUCT } from './product';

const BY_APPLE = { maker: 'Apple', finder: 'Find My', traits: { hiddenOnIphone: true } };

const AIRPODS: Family = {
  ...BY_APPLE,
  key: 'airpods',
  kind: 'earbuds',
  description: 'AirPods or Beats',
  lines: {
    other: ['beats pill'],
    earbuds: ['airpods pro', 'airpods max', 'airpods', 'powerbeats', 'beats', 'beatsx'],
  },
  // Every generation has the same name, and owners add their own to it.
  describeLine: (line) => line,
  traits: { hiddenOnIphone: true, usesTwoAddresses: true },
};

const WATCH: Family = {
  ...BY_APPLE,
  key: 'appleWatch',
  kind: 'watch',
  description: 'Apple Watch',
  lines: { watch: ['apple watch'] },
  describeLine: () => 'Apple Watch',
};

const IPHONE: Family = { ...BY_APPLE, key: 'iphone', kind: 'other', description: 'iPhone or iPad' };
const AIRTAG: Family = { ...BY_APPLE, key: 'airTag', kind: 'other', description: 'AirTag' };

const ANY_SENDER: Family = {
  ...BY_APPLE,
  key: 'apple',
  companies: [APPLE_COMPANY_ID],
  alsoSentBy: ['earbuds', 'watch', 'other'],
  readCompany: (data, plain) =>
    splitAppleMessages(data).reduce(
      (known, message) => mergeProducts(known, readMessage(message, plain)),
      UNKNOWN_PRODUCT,
    ),
};

export const APPLE_FAMILIES: Family[] = [ANY_SENDER, AIRPODS, WATCH, IPHONE, AIRTAG];

const ANY_AIRPODS = plainProduct(AIRPODS);
const APPLE_WATCH = plainProduct(WATCH);
const IPHONE_OR_IPAD = plainProduct(IPHONE);

/** Beacons, printers and accessories carry Apple's number whoever made them, so they name no maker. */
const BY_MESSAGE_TYPE = new Map<number, Product>([
  [APPLE_MESSAGE.iBeacon, tagOrBeacon('Beacon')],
  [APPLE_MESSAGE.watch, APPLE_WATCH],
  [0x03, identified(UNKNOWN_PRODUCT, 'other', 'AirPrint printer')],
  [0x06, identified(UNKNOWN_PRODUCT, 'other', 'HomeKit accessory')],
  [0x05, identified(plainProduct(ANY_SENDER), 'other', 'Apple device using AirDrop')],
  [0x09, identified(plainProduct(ANY_SENDER), 'other', 'AirPlay receiver')],
  [0x0d, identified(plainProduct(ANY_SENDER), 'other', 'Apple device seeking a hotspot')],
  [0x0e, identified(plainProduct(ANY_SENDER), 'other', 'Apple hotspot')],
]);

/** The `device` sender is missing, because it may be a watch. */
const BY_FIND_MY_SENDER = new Map<string | null, Product>([
  ['airTag', plainProduct(AIRTAG)],
  ['accessory', tagOrBeacon('Find My accessory')],
  ['airPods', { ...ANY_AIRPODS, description: 'AirPods' }],
]);

const NEARBY = {
  unlockedWatchFlags: 0x98,
  lockedWatchFlags: 0x18,
  lockedWatchLength: 5,
  lockedWatchStates: [0x0, 0x2],
  minPhoneLength: 6,
  wifiOnBit: 0x04,
};

function readMessage(message: AppleMessage, anySender: Product): Product {
  switch (message.type) {
    case APPLE_MESSAGE.proximityPairing:
      return readAirPods(message) ?? anySender;
    case APPLE_MESSAGE.nearby:
      return readNearby(message) ?? anySender;
    case APPLE_MESSAGE.findMy:
      return BY_FIND_MY_SENDER.get(readFindMy(message).sender) ?? anySender;
    default:
      return BY_MESSAGE_TYPE.get(message.type) ?? anySender;
  }
}

function readAirPods(message: AppleMessage): Product | null {
  const status = parseAirPods(message);
  if (status === null) return null;
  const { model, colour, battery } = status;
  const description = model ?? ANY_AIRPODS.description;
  return { ...ANY_AIRPODS, model, description, colour, battery: knownBattery(battery) };
}

function readNearby({ length, value }: AppleMessage): Product | null {
  const flags = uint8At(value, 1);
  const isLockedWatch =
    flags === NEARBY.lockedWatchFlags &&
    length === NEARBY.lockedWatchLength &&
    NEARBY.lockedWatchStates.includes(uint8At(value, 0) >> 4);
  if (flags === NEARBY.unlockedWatchFlags || isLockedWatch) return APPLE_WATCH;
  return length >= NEARBY.minPhoneLength && (flags & NEARBY.wifiOnBit) !== 0 ? IPHONE_OR_IPAD : null;
}
