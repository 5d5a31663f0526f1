import { barOf } from '@/lib/radar/formulas';
import type { Product } from '@/types/records';

import { type LookAlike, SETTLE_MS, onePerPair } from './lookAlikes';
import type { Candidate } from './match';
import { strengthOf } from './strength';

/** Puts look-alikes before the user, the likeliest first. */
export interface Offers {
  /** Keeps its order from one call to the next, until a call has nothing to offer. */
  list(lookAlikes: LookAlike[], now: number): Candidate[];
}

interface Knowledge {
  product(): Product;
  isNeighbour(lookAlike: LookAlike): boolean;
}

/** From 0, for the same model, to 3, for one that does not even show its kind. */
function distanceFrom(known: Product, { likeness, device: { product } }: LookAlike): number {
  if (likeness === 'model') return 0;
  // A paired name gives only the line, such as "AirPods Pro".
  if (known.description !== null && product.model?.startsWith(known.description)) return 1;
  return product.kind !== null && product.kind === known.kind ? 2 : 3;
}

function candidateOf({ device, originId }: LookAlike, isNeighbour: boolean): Candidate {
  const { deviceId, name, product } = device;
  const bar = Math.round(barOf(device.smoothedRssi));
  return { deviceId, originId: originId ?? deviceId, name, product, bar, isNeighbour };
}

/** The first to be heard is often not the nearest, so a first offer waits briefly for the rest. */
function isGathering(lookAlikes: LookAlike[], now: number): boolean {
  const ages = lookAlikes.map(({ noticedAt }) => now - noticedAt);
  return Math.min(...ages) < SETTLE_MS && Math.max(...ages) < 2 * SETTLE_MS;
}

export function createOffers({ product, isNeighbour }: Knowledge): Offers {
  const strengths = new Map<string | null, number>();

  function strengthWhenOffered({ originId, device }: LookAlike): number {
    const strength = strengths.get(originId) ?? strengthOf(device);
    strengths.set(originId, strength);
    return strength;
  }

  const byLikelihood = (a: LookAlike, b: LookAlike): number =>
    Number(isNeighbour(a)) - Number(isNeighbour(b)) ||
    distanceFrom(product(), a) - distanceFrom(product(), b) ||
    strengthWhenOffered(b) - strengthWhenOffered(a);

  return {
    list(lookAlikes, now) {
      const settled = lookAlikes.filter(({ originId }) => originId !== null);
      if (settled.length === 0) strengths.clear();
      if (strengths.size === 0 && isGathering(lookAlikes, now)) return [];
      settled.forEach(strengthWhenOffered);
      return onePerPair(settled.sort(byLikelihood)).map((one) => candidateOf(one, isNeighbour(one)));
    },
  };
}
