import type { Connected, StepId } from '@/lib/stores/checklist';
import type { LostKind } from '@/lib/stores/picker';

import { timeAgo } from './devices';

type Words = [title: string, text: string];

/** `anything` serves each kind that has no words of its own. */
const STEPS: Record<StepId, { anything: Words } & Partial<Record<LostKind, Words>>> = {
  power: {
    anything: ['It is switched on', 'Many devices switch themselves off after a while.'],
    earbuds: ['They are switched on', 'Earbuds often go to sleep after a while out of your ears.'],
    wearable: ['It is switched on', 'Flight mode and battery savers turn a watch’s Bluetooth off too.'],
  },
  battery: {
    anything: ['It has battery left', 'A flat device sends nothing. Look where you last used it.'],
    earbuds: ['They have battery left', 'Out of their case, earbuds last only hours, so search soon.'],
    wearable: ['It has battery left', 'A watch or band lasts for days. Think of when you last charged it.'],
  },
  lid: {
    anything: ['Its case lid is not closed', 'Most earbuds fall silent in a closed case.'],
    earbuds: [
      'Their case lid is not closed',
      'Most earbuds fall silent in a closed case. If they may be in it, look in pockets and bags.',
    ],
    wearable: ['It is not shut in a case', 'A metal case, a locker or a washing machine blocks its signal.'],
  },
  otherPhone: {
    anything: [
      'It is not connected to another phone',
      'A connected device often stops signalling. Turn Bluetooth off on other phones, tablets and laptops.',
    ],
    earbuds: [
      'They are not connected to another phone',
      'Earbuds join a tablet or laptop by themselves, and then stop signalling. Turn Bluetooth off on those.',
    ],
    wearable: [
      'It is not connected to another phone',
      'A watch or band stops signalling while it is connected. Turn Bluetooth off on the phone that it syncs with.',
    ],
  },
  thisPhone: {
    anything: ['It is not connected to this phone', 'A connected device often stops signalling.'],
    earbuds: ['They are not connected to this phone', 'Connected earbuds often stop signalling.'],
    wearable: [
      'It is not connected to this phone',
      'A watch or band stops signalling while it is connected.',
    ],
  },
  range: {
    anything: [
      'It is within about 10–30 m',
      'Walls and furniture shorten that. Go from room to room, and wait 15 s in each.',
    ],
    earbuds: [
      'They are within about 10–30 m',
      'Walls, cushions and bags shorten that. Go from room to room, and wait 15 s in each.',
    ],
    wearable: [
      'It is within about 10–30 m',
      'Many bands signal only every few seconds. Retrace your steps slowly, and wait 30 s in each place.',
    ],
  },
  lowEnergy: {
    anything: [
      'It uses Bluetooth Low Energy',
      'Older headphones and speakers that use only Bluetooth Classic give no signal to follow.',
    ],
    earbuds: [
      'They use Bluetooth Low Energy',
      'Older ones give no signal to follow, but can play a sound while they are connected to this phone.',
    ],
    wearable: ['It uses Bluetooth Low Energy', 'Nearly every watch or band that has a phone app does.'],
  },
  bluetooth: { anything: ['Bluetooth is on', 'If nothing at all is heard, turn it off and on.'] },
  permission: {
    anything: ['The app is allowed to scan', 'The permission is in the phone’s settings for this app.'],
  },
  location: {
    anything: ['Location is on', 'This phone scans only while it is. The app never reads where you are.'],
  },
};

export function stepWords(
  id: StepId,
  lost: LostKind,
  connected: Connected[],
): { title: string; text: string } {
  const [title, text] = STEPS[id][lost] ?? STEPS[id].anything;
  if (id !== 'thisPhone' || connected.length === 0) return { title, text };
  const names = connected.map(({ name }) => name).join(', ');
  return { title, text: `${text} Connected now, and so within range: ${names}.` };
}

const CONNECTED_ACTIONS = {
  le: (name: string | null) => (name ? `Search for ${name}` : 'Search over the connection'),
  audio: (name: string | null) => (name ? `Play a sound on ${name}` : 'Play a sound'),
};

/** Names the device unless it is surely the one that the Checklist is about. */
export const connectedAction = ({ link, name, isSure }: Connected): string =>
  CONNECTED_ACTIONS[link](isSure ? null : name);

export function lastResort(finder: string | null, lastFoundAt: number | null, now: number): string[] {
  return [
    `Try ${finder ?? 'its maker’s own app'}, which may show where it was last connected.`,
    lastFoundAt === null
      ? 'Look where you last used or charged it.'
      : `You last found it with this app ${timeAgo(lastFoundAt, now)}. Look there first.`,
  ];
}
