import { encodeAirPods } from '@/lib/protocols/apple';
import type { Cancel } from '@/types/common';
import { HOUR_MS, SECOND_MS } from '@/utils/time';

import type { Gadget } from '../gadget';
import type { Random } from '../random';
import type { Timeline } from '../timeline';
import { findMyAdvert, randomHex } from './adverts';
import { findMySound } from './services';
import {
  type Model,
  USUAL_ROTATION_MS,
  type Wearable,
  audioPairing,
  changeAll,
  createSender,
  earbudsBattery,
} from './thing';

const SILENT_AFTER_SHUTTING_MS = 8 * SECOND_MS;
const INTERVAL_MS = 400;
const ENCRYPTED_BYTES = 16;
const FIND_MY_KEY_BYTES = 22;
const FIND_MY = { intervalMs: 2 * SECOND_MS, rotatesEveryMs: 24 * HOUR_MS, shareOfPairs: 0.5 };

interface Design {
  model: string;
  colour: string;
  pairedAs: string;
}

/**
 * Nameless, and on two addresses at once. In about half of lost pairs, one bud sends only Find My
 * frames, which give no model, under an address of their own.
 */
function createPair(random: Random, timeline: Timeline, { model, colour, pairedAs }: Design): Wearable {
  const status = { model, colour, battery: earbudsBattery(random) };
  const usesFindMy = random.next() < FIND_MY.shareOfPairs;
  const createBud = (side: string): Gadget =>
    createSender(random, {
      label: `${model}, ${side}`,
      intervalMs: INTERVAL_MS,
      rotatesEveryMs: USUAL_ROTATION_MS,
      advert: () => ({ manufacturerData: [encodeAirPods(status, random.bytes(ENCRYPTED_BYTES))] }),
    });
  const [left, right] = [createBud('left'), createBud('right')];
  const findMy = createSender(random, {
    label: `${model}, Find My`,
    intervalMs: FIND_MY.intervalMs,
    rotatesEveryMs: FIND_MY.rotatesEveryMs,
    advert: () => findMyAdvert('airPods', randomHex(random, FIND_MY_KEY_BYTES)),
    services: [findMySound()],
    advertising: false,
  });
  let stayOn: Cancel | undefined;

  const pair: Wearable = {
    gadgets: [left, right, findMy],
    pairing: audioPairing(random, pairedAs),
    setOn(on) {
      stayOn?.();
      if (on) changeAll(pair, { on });
      else stayOn = timeline.after(SILENT_AFTER_SHUTTING_MS, () => changeAll(pair, { on }));
    },
    setLost(isLost) {
      findMy.advertising = isLost && usesFindMy;
      right.advertising = !findMy.advertising;
    },
  };
  return pair;
}

const pairOf =
  (model: string, colour: string, pairedAs: string): Model<Wearable> =>
  (random, timeline) =>
    createPair(random, timeline, { model, colour, pairedAs });

export const airPodsPro2 = pairOf('AirPods Pro 2', 'white', 'Sam’s AirPods Pro');
export const airPods3 = pairOf('AirPods 3', 'white', 'AirPods');
export const airPods4 = pairOf('AirPods 4', 'white', 'AirPods');
export const beatsFitPro = pairOf('Beats Fit Pro', 'black', 'Beats Fit Pro');
