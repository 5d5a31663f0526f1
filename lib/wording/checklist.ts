import type { SilenceCause } from '@/lib/stores/search';
import type { Blocker } from '@/types/listening';
import type { DeviceKind } from '@/types/records';

const STEPS = {
  power: ['It is switched on', 'Many devices switch themselves off after a while.'],
  battery: ['It has battery left', 'A flat device sends nothing. Look where you last used it.'],
  lid: ['Its case lid is not closed', 'Most earbuds fall silent in a closed case.'],
  otherPhone: [
    'It is not connected to another phone',
    'A connected device often stops advertising. Turn Bluetooth off on other phones, tablets and laptops.',
  ],
  thisPhone: [
    'It is not connected to this phone',
    'Connected earbuds often stop advertising, and the beeps would play in them. Disconnect it in Bluetooth settings.',
  ],
  range: [
    'It is within about 10–30 m',
    'Walls and furniture shorten that. Go from room to room, and wait 15 s in each.',
  ],
  lowEnergy: [
    'It uses Bluetooth Low Energy',
    'Older headphones and speakers that use only Bluetooth Classic cannot be found.',
  ],
  bluetooth: ['Bluetooth is on', 'If nothing at all is heard, turn it off and on.'],
  permission: ['The app is allowed to scan', 'The permission is in the phone’s settings for this app.'],
  location: ['Location is on', 'This phone scans only while it is. The app never reads where you are.'],
} as const;

type StepId = keyof typeof STEPS;

export interface ChecklistStep {
  id: StepId;
  title: string;
  text: string;
  /** What the app has checked by itself: undefined where it cannot tell. */
  verified: boolean | undefined;
}

interface Evidence {
  blocker: Blocker | null;
  needsLocation: boolean;
  cause: SilenceCause | null;
  kind: DeviceKind | null;
}

const BLOCKED_STEPS: Partial<Record<Blocker, StepId>> = {
  unauthorized: 'permission',
  bluetoothOff: 'bluetooth',
  locationOff: 'location',
};

function likeliestFirst({ blocker, cause, kind }: Evidence): StepId[] {
  const blocked = blocker && BLOCKED_STEPS[blocker];
  if (blocked) return [blocked];
  if (cause === 'everythingStopped') return ['bluetooth', 'range'];
  if (cause === 'faded' || cause === 'wasFaint') return ['range'];
  const connected: StepId[] = ['thisPhone', 'otherPhone'];
  if (kind === 'watch' || kind === 'band') return connected;
  if (kind === 'earbuds') return ['lid', ...connected];
  return cause === 'stopped' ? ['power', 'lid', ...connected] : [];
}

/** Blockers are found in this order, so the steps before the failed one are known to hold. */
function verify(id: StepId, blocker: Blocker | null): boolean | undefined {
  const checks: StepId[] = ['permission', 'bluetooth', 'location'];
  if (!checks.includes(id)) return undefined;
  if (blocker === null) return true;
  const blocked = BLOCKED_STEPS[blocker];
  return blocked && checks.indexOf(id) <= checks.indexOf(blocked) ? id !== blocked : undefined;
}

export function checklistFor(evidence: Evidence): ChecklistStep[] {
  const ids = new Set([...likeliestFirst(evidence), ...(Object.keys(STEPS) as StepId[])]);
  if (!evidence.needsLocation) ids.delete('location');
  return [...ids].map((id) => ({
    id,
    title: STEPS[id][0],
    text: STEPS[id][1],
    verified: verify(id, evidence.blocker),
  }));
}
