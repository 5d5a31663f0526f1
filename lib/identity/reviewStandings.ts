import { type Followed, isOtherBud, isSurelyTarget, mayBeNextAddress } from './followed';
import type { LookAlike, LookAlikes } from './lookAlikes';
import { AGAINST, type Standing, type Standings, isOthers } from './standings';

export const isFollowedPair = (one: LookAlike, followed: Followed | null, standings: Standings): boolean =>
  one.device.deviceId === followed?.deviceId || standings.has(one, 'partner');

/** Brings each look-alike's standing up to date with who continued whom, and who was heard with whom. */
export function reviewStandings(
  standings: Standings,
  lookAlikes: LookAlikes,
  followed: Followed | null,
  now: number,
): void {
  /** Someone else's that is out of hearing may have changed its address meanwhile. */
  const mayReturn = (one: LookAlike): boolean =>
    isOthers(one, standings) && one.likeness === 'model' && !one.isSucceeded;

  /** What was known of an address passes to the one that continues it. */
  function legacyOf({ device, earlier }: LookAlike): Standing[] {
    const stranger = earlier.find((one) => !isFollowedPair(one, followed, standings));
    if (mayBeNextAddress(followed, device)) return [stranger ? 'doubtful' : 'partner'];
    if (stranger) return AGAINST.filter((standing) => standings.has(stranger, standing));
    if (earlier.length > 0) return ['partner'];
    const isMissing = (one: LookAlike): boolean =>
      mayReturn(one) && one.device.lastSeenAt <= device.firstSeenAt;
    return lookAlikes.all().some(isMissing) ? ['doubtful'] : [];
  }

  const isKept = (one: LookAlike): boolean => mayReturn(one) || one.device.deviceId === followed?.deviceId;
  lookAlikes.trace(now, isKept).forEach((newcomer) => standings.inherit(newcomer, legacyOf(newcomer)));
  if (!followed) return;
  for (const other of lookAlikes.all()) {
    if (isOtherBud(followed, other.device)) {
      standings.add(other, 'partner');
      standings.remove(other, ['neighbour', 'doubtful']);
    }
    const isAlongside =
      other.device.firstSeenAt < followed.heardAt && other.device.lastSeenAt > followed.since;
    if (isAlongside && !isFollowedPair(other, followed, standings))
      standings.add(other, isSurelyTarget(followed) ? 'neighbour' : 'doubtful');
  }
}
