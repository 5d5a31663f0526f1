import type { AdvertFields } from '@/lib/protocols/advert';
import type { Cancel } from '@/types/common';
import { createListeners } from '@/utils/listeners';

import { type Point, START, distanceBetween, lossBetween } from './flat';
import type { Gadget } from './gadget';
import { randomAddress } from './gadgets/crowd';
import type { Random } from './random';
import type { Timeline } from './timeline';

const WALKING_M_PER_MS = 1.1 / 1000;
const HEARING_LIMIT_DBM = -97;
const NOISE_DB = 2;
const PACKET_LOSS = 0.1;
/** Advertisers add a random delay, so that two of them do not collide for ever. */
const MAX_ADVERT_DELAY_MS = 10;

export interface Transmission {
  gadget: Gadget;
  advert: AdvertFields;
  rssi: number;
}

/** The flat, the devices in it, and the person who carries the phone. */
export interface World {
  gadgets: Set<Gadget>;
  add(gadget: Gadget): Cancel;
  position(): Point;
  walkTo(destination: Point): void;
  standAt(position: Point): void;
  /** Without noise; null when the device is off or out of range. */
  signalOf(gadget: Gadget): number | null;
  /** One noisy reading. */
  measure(gadget: Gadget): number | null;
  rotateAddress(gadget: Gadget): void;
  /** Sends exactly these packets from now on, whatever the distance, in place of the device's own. */
  play(gadget: Gadget, script: { atMs: number; rssi: number }[]): void;
  onTransmission(listener: (transmission: Transmission) => void): Cancel;
}

export function createWorld(timeline: Timeline, random: Random): World {
  const gadgets = new Set<Gadget>();
  const transmissions = createListeners<Transmission>();
  let walk = { from: START, to: START, startedAt: 0 };

  function position(): Point {
    const { from, to, startedAt } = walk;
    const done = ((timeline.now() - startedAt) * WALKING_M_PER_MS) / distanceBetween(from, to);
    return done < 1 ? { x: from.x + (to.x - from.x) * done, y: from.y + (to.y - from.y) * done } : to;
  }

  function signalOf(gadget: Gadget): number | null {
    const rssi = gadget.power - lossBetween(position(), gadget.position);
    return gadget.on && rssi >= HEARING_LIMIT_DBM ? rssi : null;
  }

  function measure(gadget: Gadget): number | null {
    const rssi = signalOf(gadget);
    return rssi === null ? null : Math.round(rssi + random.noise() * NOISE_DB);
  }

  function transmit(gadget: Gadget, turn: number, rssi: number): void {
    const advert = gadget.adverts[turn % gadget.adverts.length];
    if (advert) transmissions.emit({ gadget, advert, rssi });
  }

  function add(gadget: Gadget): Cancel {
    let turn = 0;
    function advertise(): void {
      cancel = timeline.after(gadget.intervalMs + random.next() * MAX_ADVERT_DELAY_MS, advertise);
      const rssi = gadget.advertising && !gadget.connected ? measure(gadget) : null;
      turn += 1;
      if (rssi !== null && random.next() >= PACKET_LOSS) transmit(gadget, turn, rssi);
    }
    let cancel = timeline.after(random.next() * gadget.intervalMs, advertise);
    gadgets.add(gadget);
    return () => {
      cancel();
      gadgets.delete(gadget);
    };
  }

  return {
    gadgets,
    add,
    position,
    walkTo: (to) => void (walk = { from: position(), to, startedAt: timeline.now() }),
    standAt: (to) => void (walk = { from: to, to, startedAt: 0 }),
    signalOf,
    measure,
    rotateAddress: (gadget) => void (gadget.address = randomAddress(random)),
    play(gadget, script) {
      gadget.advertising = false;
      script.forEach(({ atMs, rssi }, turn) => timeline.after(atMs, () => transmit(gadget, turn, rssi)));
    },
    onTransmission: transmissions.add,
  };
}
