import type { DeviceKind } from '@/types/records';

import { HIDING_PLACES, type Point, START, wallsBetween } from './flat';
import type { Gadget } from './gadget';
import { airPodsPro2 } from './gadgets/airPods';
import type { Model, Wearable } from './gadgets/thing';
import {
  boseEarbuds,
  galaxyBuds,
  garminWatch,
  pixelBuds,
  slowBand,
  sonyEarbuds,
  xiaomiBand,
} from './gadgets/wearables';

/** What someone knows when they start to search. */
export interface Brief {
  title: string;
  story: string;
  kind: DeviceKind;
  /** The words that its owner knows it by. */
  what: string;
  /** The nickname to save it under before it is lost; null if it was never saved. */
  savedAs: string | null;
}

export interface Plot extends Brief {
  model: Model<Wearable>;
  /** How this unit differs from the neighbours'. */
  quirks?: Partial<Gadget>;
  /** How it is connected to this phone. Either way it stops advertising. */
  link?: 'le' | 'audio';
  places?: readonly Point[];
  changesAddressInPocket?: boolean;
  /** It is off once lost, and the only one of its model to be heard is next door. */
  isOffWhenLost?: boolean;
}

const TWO_WALLS_AWAY = HIDING_PLACES.filter((place) => wallsBetween(START, place) === 2);
const BESIDE_THE_PATH = [
  { x: -170, y: START.y + 2 },
  { x: -195, y: START.y - 3 },
  { x: -220, y: START.y + 4 },
  { x: -245, y: START.y - 1.5 },
];

const AIRPODS = { kind: 'earbuds', what: 'AirPods Pro 2', model: airPodsPro2 } as const;
const BOSE = { kind: 'earbuds', what: 'Bose QuietComfort', model: boseEarbuds, savedAs: null } as const;

export const SITUATION_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type SituationId = (typeof SITUATION_IDS)[number];

export const SITUATIONS: Record<SituationId, Plot> = {
  1: {
    title: 'Named earbuds',
    story: 'Your Galaxy Buds3 Pro are somewhere in the flat, and you never saved them.',
    kind: 'earbuds',
    what: 'Galaxy Buds3 Pro',
    savedAs: null,
    model: galaxyBuds,
  },
  2: {
    ...AIRPODS,
    title: 'AirPods among others',
    story: 'Your AirPods Pro 2 send no name, you never saved them, and three other models are around.',
    savedAs: null,
  },
  3: {
    ...AIRPODS,
    title: 'Saved AirPods, the next day',
    story: 'You save your AirPods Pro 2 today, and by tomorrow they are lost and have a new address.',
    savedAs: 'My AirPods',
  },
  4: {
    title: 'A new address in mid-search',
    story: 'Your Pixel Buds send no name, and change address soon after the phone goes into your pocket.',
    kind: 'earbuds',
    what: 'Pixel Buds Pro',
    savedAs: 'My Pixel Buds',
    model: pixelBuds,
    changesAddressInPocket: true,
  },
  5: {
    title: 'A connected, silent watch',
    story:
      'Your Forerunner 265 is still connected to this phone, so it sends nothing that a scan could hear.',
    kind: 'watch',
    what: 'Forerunner 265',
    savedAs: null,
    model: garminWatch,
    link: 'le',
  },
  6: {
    ...BOSE,
    title: 'Earbuds connected for audio',
    story:
      'Your Bose QuietComfort earbuds are connected for audio only, so they can be heard but not measured.',
    link: 'audio',
  },
  7: {
    title: 'A slow band, two walls away',
    story: 'Your Huawei Band 8 signals only every 8 seconds, from the other side of the flat.',
    kind: 'band',
    what: 'HUAWEI Band 8',
    savedAs: 'My band',
    model: slowBand,
    places: TWO_WALLS_AWAY,
  },
  8: {
    ...BOSE,
    title: 'A very strong signal',
    story: 'Your Bose QuietComfort earbuds are so strong that the bar is full from across the room.',
    quirks: { power: -26 },
  },
  9: {
    title: 'A band dropped outdoors',
    story: 'Your Xiaomi Smart Band 9, never saved, fell off a few minutes’ walk along the footpath.',
    kind: 'band',
    what: 'Xiaomi Smart Band 9',
    savedAs: null,
    model: xiaomiBand,
    quirks: { power: -63 },
    places: BESIDE_THE_PATH,
  },
  10: {
    title: 'Yours are off, a neighbour’s are on',
    story: 'Your saved Sony WF-1000XM5 have run flat, while a neighbour’s pair of the same model is on.',
    kind: 'earbuds',
    what: 'WF-1000XM5',
    savedAs: 'My Sonys',
    model: sonyEarbuds,
    isOffWhenLost: true,
  },
};
