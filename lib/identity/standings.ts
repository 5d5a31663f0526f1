import type { LookAlike } from './lookAlikes';

/**
 * What is held for or against a look-alike.
 * - `ruledOut`: the user said "Not mine".
 * - `neighbour`: it was heard together with the target.
 * - `doubtful`: it was heard together with a followed look-alike, or its origin is unclear. It is offered,
 *   but never followed unasked.
 * - `partner`: it is another address of the followed device.
 */
export type Standing = 'ruledOut' | 'neighbour' | 'doubtful' | 'partner';

export const AGAINST: Standing[] = ['ruledOut', 'neighbour', 'doubtful'];

export interface Standings {
  has(lookAlike: LookAlike, standing: Standing): boolean;
  add(lookAlike: LookAlike, standing: Standing): void;
  remove(lookAlike: LookAlike, standings: Standing[]): void;
  /** Replaces what it owes to the addresses that it seemed to continue. */
  inherit(lookAlike: LookAlike, standings: Standing[]): void;
  clear(standing: Standing): void;
}

/** `ruledOut` is changed in place. */
export function createStandings(ruledOut: Set<string>, neighbourIds: string[]): Standings {
  const sets: Record<Standing, Set<string>> = {
    ruledOut,
    neighbour: new Set(neighbourIds),
    doubtful: new Set(),
    partner: new Set(),
  };
  const inherited = new WeakMap<LookAlike, Set<Standing>>();

  const has: Standings['has'] = ({ device }, standing) => sets[standing].has(device.deviceId);
  const remove: Standings['remove'] = ({ device }, standings) =>
    standings.forEach((standing) => sets[standing].delete(device.deviceId));

  function add(lookAlike: LookAlike, standing: Standing): void {
    sets[standing].add(lookAlike.device.deviceId);
    inherited.get(lookAlike)?.delete(standing);
  }

  return {
    has,
    add,
    remove,
    inherit(lookAlike, standings) {
      remove(lookAlike, [...(inherited.get(lookAlike) ?? [])]);
      const gained = standings.filter((standing) => !has(lookAlike, standing));
      gained.forEach((standing) => add(lookAlike, standing));
      inherited.set(lookAlike, new Set(gained));
    },
    clear: (standing) => sets[standing].clear(),
  };
}

export const isOthers = (one: LookAlike, standings: Standings): boolean =>
  standings.has(one, 'neighbour') || standings.has(one, 'ruledOut');
