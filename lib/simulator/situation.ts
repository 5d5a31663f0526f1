import type { Cancel } from '@/types/common';
import { SECOND_MS } from '@/utils/time';

import { HIDING_PLACES, PATH_END, type Point, START, isIndoors, stepFrom } from './flat';
import type { Gadget } from './gadget';
import { createNeighbours } from './gadgets/neighbours';
import { type Thing, changeAll } from './gadgets/thing';
import type { Handset, HandsetState } from './handset';
import { createRandom } from './random';
import { type Brief, SITUATIONS, SITUATION_IDS, type SituationId } from './situations';
import type { Timeline } from './timeline';
import type { World } from './world';

const IN_HAND_M = 0.3;
/** How far from a hiding place's own point the thing may lie, each way. */
const SCATTER_M = 0.25;
const USUAL_TWIN_COUNT = 2;
const THROUGH_THE_WALL: Point = { x: -1.5, y: 3 };
const POCKET_CHANGE_AFTER_MS = 15 * SECOND_MS;

/** One lost thing among its neighbours. One that was saved starts at home, and the others start lost. */
export interface Situation extends Brief {
  /** Every address of the lost thing. They are always in one place. */
  lost: Thing['gadgets'];
  /** The neighbours' things of the same model. */
  twins: Gadget[];
  /** Where its owner would walk to retrace their steps; null if it was lost in the flat. */
  retraceTo: Point | null;
  isLost(): boolean;
  /** Puts it, switched on, beside the phone. */
  bringHome(): void;
  /**
   * Hides it in a new place, and puts the walker back at the start. Every address that changes by itself
   * does, as if a night had passed. No time passes.
   */
  lose(): void;
  /** As its owner would: AirPods go on for a few seconds after their case shuts. */
  setOn(on: boolean): void;
  isOn(): boolean;
}

interface Stage {
  seed: number;
  world: World;
  timeline: Timeline;
  handset: Handset;
}

/** An iPhone is not locked during a search: its screen is guarded instead. */
const isInPocket = ({ locked, screenGuarded }: HandsetState): boolean => locked || screenGuarded;

function afterPocketing({ handset, timeline }: Stage, run: () => void): void {
  let cancel: Cancel | undefined;
  handset.store.subscribe((state, before) => {
    if (isInPocket(state) === isInPocket(before)) return;
    cancel?.();
    if (isInPocket(state)) cancel = timeline.after(POCKET_CHANGE_AFTER_MS, run);
  });
}

export function stageSituation(id: SituationId, stage: Stage): Situation {
  const { seed, world, timeline } = stage;
  const plot = SITUATIONS[id];
  const { title, story, kind, what, savedAs, model, link = null, places = HIDING_PLACES } = plot;
  // Generators of their own, so that a seed gives the same places whatever the phone and the app do.
  const random = createRandom(seed * SITUATION_IDS.length + id);
  const hiding = createRandom(random.between(0, 2 ** 30));

  const thing = model(random, timeline);
  const lost = thing.gadgets;
  changeAll(thing, { ...plot.quirks, ...(link && { advertising: false }) });
  lost[0].pairing = { ...thing.pairing, link };

  const twinCount = plot.isOffWhenLost ? 1 : USUAL_TWIN_COUNT;
  const { twins, others } = createNeighbours(random, timeline, { lostModel: model, twinCount });
  /** A neighbour uses their earbuds for only part of the day, so the app may or may not meet both at once. */
  const areTwinsOnAtFirst = random.next() < 0.5;
  if (plot.isOffWhenLost) twins.forEach((twin) => changeAll(twin, { position: THROUGH_THE_WALL }));
  [thing, ...twins, ...others].flatMap(({ gadgets }) => gadgets).forEach(world.add);

  let isLost = false;
  let isOn = true;
  let place: Point | null = null;

  function setOn(on: boolean): void {
    isOn = on;
    thing.setOn(on);
  }

  function setLost(next: boolean, position: Point): void {
    isLost = next;
    changeAll(thing, { position });
    thing.setLost?.(isLost);
    setOn(!(isLost && plot.isOffWhenLost));
    if (plot.isOffWhenLost) twins.forEach((twin) => twin.setOn(isLost || areTwinsOnAtFirst));
  }

  const bringHome = (): void => setLost(false, stepFrom(world.position(), world.heading(), IN_HAND_M));

  function lose(): void {
    place = hiding.pick<Point>(places.filter((other) => other !== place));
    const scatter = (): number => hiding.between(-SCATTER_M, SCATTER_M);
    setLost(true, { x: place.x + scatter(), y: place.y + scatter() });
    world.gadgets.forEach((gadget) => gadget.rotation && world.rotateAddress(gadget));
    world.standAt(START);
  }

  if (plot.changesAddressInPocket) afterPocketing(stage, () => isLost && lost.forEach(world.rotateAddress));
  if (savedAs) bringHome();
  else lose();

  return {
    title,
    story,
    kind,
    what,
    savedAs,
    lost,
    bringHome,
    lose,
    twins: twins.flatMap(({ gadgets }) => gadgets),
    retraceTo: places.every(isIndoors) ? null : PATH_END,
    isLost: () => isLost,
    setOn,
    isOn: () => isOn,
  };
}
