import type { Phone } from '@/types/phone';

import { type Household, createHousehold } from './gadgets/household';
import { type Handset, type HandsetSwitches, createHandset } from './handset';
import { createSimulatedPhone } from './phone';
import { startProcess } from './process';
import type { Profile } from './profiles';
import { type SimulatedRadio, createSimulatedRadio } from './radio';
import { type Random, createRandom } from './random';
import { type Timeline, createTimeline } from './timeline';
import { type World, createWorld } from './world';

interface Launch {
  ble: SimulatedRadio;
  phone: Phone;
  kill(): void;
}

/** A flat full of devices and a phone in it, all from one seed. */
export interface Simulation {
  timeline: Timeline;
  random: Random;
  world: World;
  household: Household;
  handset: Handset;
  /** The radio and the phone, as one launch of the app sees them. */
  launch(): Launch;
}

interface SimulationOptions {
  profile: Profile;
  seed: number;
  startMs: number;
  switches?: Partial<HandsetSwitches>;
}

export function createSimulation({ profile, seed, startMs, switches = {} }: SimulationOptions): Simulation {
  const timeline = createTimeline(startMs);
  const random = createRandom(seed);
  const world = createWorld(timeline, random);
  const household = createHousehold();
  const handset = createHandset(profile, timeline, switches);
  Object.values(household).forEach(world.add);

  function launch(): Launch {
    const app = startProcess(handset, timeline);
    const ble = createSimulatedRadio({ handset, app, world, timeline });
    return { ble, phone: createSimulatedPhone(handset, app, timeline), kill: app.kill };
  }

  return { timeline, random, world, household, handset, launch };
}
