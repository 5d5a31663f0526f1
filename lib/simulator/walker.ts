import { SECOND_MS } from '@/utils/time';

import { type Point, START, bearingTo, distanceBetween, stepFrom } from './flat';
import type { Random } from './random';
import type { Timeline } from './timeline';

const WALKING_M_PER_MS = 1.1 / SECOND_MS;
const TURNING_RAD_PER_MS = Math.PI / 2 / SECOND_MS;
const SWEEP = { periodMs: 4 * SECOND_MS, reachM: 0.4 };
const TREMOR_G = 0.008;

/** How each activity shakes a phone that is held face up: the height and the period of its swing. */
const SHAKES = {
  resting: { swingG: 0, periodMs: SECOND_MS },
  handling: { swingG: 0.1, periodMs: 1700 },
  walking: { swingG: 0.4, periodMs: 555 },
};

/** The person who carries the phone. Headings are in radians: 0 is along x, and π/2 along y. */
export interface Walker {
  /** Where the phone is. */
  position(): Point;
  heading(): number;
  /** In a straight line, facing the way they go. */
  walkTo(destination: Point): void;
  /** A jump, which the accelerometer does not feel. */
  standAt(position: Point): void;
  /** On the spot, at a quarter turn a second. */
  turnBy(angleRad: number): void;
  /** Stands, and moves the phone slowly from side to side. */
  sweep(durationMs: number): void;
  /** True once the last walk, turn or sweep is over. */
  hasArrived(): boolean;
  /** The length of all walks and sweeps so far. */
  travelledM(): number;
  /** One sample of the phone's accelerometer, in g. */
  acceleration(): { x: number; y: number; z: number };
}

interface Pose {
  position: Point;
  heading: number;
}

interface Move {
  activity: keyof typeof SHAKES;
  durationMs: number;
  lengthM: number;
  /** `done` is from 0 to 1. */
  poseAt(done: number): Pose;
}

const standing = (pose: Pose): Move => ({
  activity: 'resting',
  durationMs: 0,
  lengthM: 0,
  poseAt: () => pose,
});

function walking({ position: from, heading: before }: Pose, to: Point): Move {
  const lengthM = distanceBetween(from, to);
  const heading = lengthM > 0 ? bearingTo(from, to) : before;
  return {
    activity: 'walking',
    durationMs: lengthM / WALKING_M_PER_MS,
    lengthM,
    poseAt: (done) => ({ position: done < 1 ? stepFrom(from, heading, lengthM * done) : to, heading }),
  };
}

const turning = ({ position, heading }: Pose, angleRad: number): Move => ({
  activity: 'handling',
  durationMs: Math.abs(angleRad) / TURNING_RAD_PER_MS,
  lengthM: 0,
  poseAt: (done) => ({ position, heading: heading + angleRad * done }),
});

function sweeping({ position, heading }: Pose, durationMs: number): Move {
  const swings = Math.max(1, Math.round(durationMs / SWEEP.periodMs));
  const asideM = (done: number): number => SWEEP.reachM * Math.sin(2 * Math.PI * swings * done);
  return {
    activity: 'handling',
    durationMs,
    lengthM: 4 * SWEEP.reachM * swings,
    poseAt: (done) => ({
      position: done < 1 ? stepFrom(position, heading + Math.PI / 2, asideM(done)) : position,
      heading,
    }),
  };
}

export function createWalker(timeline: Timeline, random: Random): Walker {
  let move = standing({ position: START, heading: 0 });
  let startedAt = 0;
  let earlierM = 0;

  const hasArrived = (): boolean => timeline.now() >= startedAt + move.durationMs;
  const done = (): number => (hasArrived() ? 1 : (timeline.now() - startedAt) / move.durationMs);
  const pose = (): Pose => move.poseAt(done());
  const travelledM = (): number => earlierM + move.lengthM * done();

  function begin(next: Move): void {
    earlierM = travelledM();
    move = next;
    startedAt = timeline.now();
  }

  return {
    position: () => pose().position,
    heading: () => pose().heading,
    walkTo: (destination) => begin(walking(pose(), destination)),
    standAt: (position) => begin(standing({ ...pose(), position })),
    turnBy: (angleRad) => begin(turning(pose(), angleRad)),
    sweep: (durationMs) => begin(sweeping(pose(), durationMs)),
    hasArrived,
    travelledM,
    acceleration() {
      const { swingG, periodMs } = SHAKES[hasArrived() ? 'resting' : move.activity];
      const phase = (2 * Math.PI * timeline.now()) / periodMs;
      const tremor = (): number => random.noise() * (TREMOR_G + swingG / 10);
      return {
        x: (swingG / 4) * Math.sin(phase / 2) + tremor() / 2,
        y: (swingG / 4) * Math.cos(phase) + tremor() / 2,
        z: 1 + swingG * Math.sin(phase) + tremor(),
      };
    },
  };
}
