import type { SearchSignal, SilenceCause } from '@/lib/stores/search';
import type { Deafness } from '@/types/listening';
import { formatSpan } from '@/utils/time';

export const FINDING_RULE =
  'A device is heard only while it is on, charged and advertising, within about 10–30 m.';

export interface Explanation {
  title: string;
  why: string;
  nextStep: string;
}

/** None of these speaks of the device: a phone that is not listening knows nothing about it. */
export const DEAFNESS: Record<Deafness, Explanation> = {
  starting: {
    title: 'Starting Bluetooth',
    why: 'The phone is not listening yet.',
    nextStep: 'Wait a moment.',
  },
  unsupported: {
    title: 'No Bluetooth Low Energy',
    why: 'This phone does not have the radio that finding needs.',
    nextStep: 'Use another phone.',
  },
  unauthorized: {
    title: 'Permission needed',
    why: 'The app is not allowed to scan, so it cannot hear any device.',
    nextStep: 'Allow it in the phone’s settings.',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    why: 'The phone cannot hear any device.',
    nextStep: 'Turn it on, and listening carries on by itself.',
  },
  locationOff: {
    title: 'Location is off',
    why: 'This phone scans only while Location is on. The app never reads where you are.',
    nextStep: 'Turn it on, and listening carries on by itself.',
  },
  scanFailed: {
    title: 'The scan failed',
    why: 'The phone’s Bluetooth reported an error. The app keeps trying.',
    nextStep: 'If this lasts, turn Bluetooth off and on.',
  },
  rationed: {
    title: 'Waiting to scan',
    why: 'Android limits how often an app may start scanning.',
    nextStep: 'Wait: listening starts by itself within 30 seconds.',
  },
  paused: {
    title: 'Listening is paused',
    why: 'This phone cannot listen for this device while the app is off screen.',
    nextStep: 'Keep the app open.',
  },
};

const NOT_HEARD_REASONS = 'It may be off, flat, in a closed case, connected to a phone, or out of range.';

export function explainCause(cause: SilenceCause, lastHeardAgoMs: number | null): Explanation {
  const title = lastHeardAgoMs === null ? 'Not heard yet' : 'Signal lost';
  const ago = `${formatSpan(lastHeardAgoMs ?? 0)} ago`;
  switch (cause) {
    case 'nothingHeard':
      return {
        title: 'Nothing heard at all',
        why: 'No Bluetooth device of any kind is being heard, so the phone may be the cause.',
        nextStep: 'Turn Bluetooth off and on.',
      };
    case 'othersOnly':
      return {
        title,
        why: `Other devices are heard, but not this one. ${NOT_HEARD_REASONS}`,
        nextStep: 'Try another room.',
      };
    case 'neverHeard':
      return { title, why: NOT_HEARD_REASONS, nextStep: 'Try another room.' };
    case 'faded':
      return {
        title,
        why: `It faded away, and was last heard ${ago}. You have probably walked out of range.`,
        nextStep: 'Go back to where you were then.',
      };
    case 'stoppedStrong':
      return {
        title,
        why: `It stopped ${ago} while still strong. It probably switched off, closed in its case, or connected to a phone.`,
        nextStep: 'Look around where you were then.',
      };
  }
}

/** The state of a search in a few words. */
export function headlineOf(signal: SearchSignal): string {
  switch (signal.state) {
    case 'waiting':
      return 'Listening';
    case 'live':
      return signal.heldZone;
    case 'deaf':
      return DEAFNESS[signal.reason].title;
    case 'silent':
      return explainCause(signal.cause, signal.lastHeardAt === null ? null : 0).title;
  }
}
