import type { WatchJob } from '@/types/records';
import { SECOND_MS, formatSpan } from '@/utils/time';

/** Starting and renewing the scan cost a few seconds, in which an advertising device is not missed. */
const NEGLIGIBLE_GAP_MS = 10 * SECOND_MS;

interface Result {
  title: string;
  body: string;
}

export function detectedResult(nickname: string, isLookAlike: boolean): Result {
  return isLookAlike
    ? {
        title: `Something like ${nickname} is nearby`,
        body: 'It has the same name and maker, but another address. It may be yours, or the same model.',
      }
    : { title: `${nickname} is nearby`, body: 'It has come into range. Open the radar to walk to it.' };
}

/** Says "Not found" only of time in which the phone was listening. */
export function expiredResult(nickname: string, job: WatchJob): Result {
  const lengthMs = job.expiresAt - job.startedAt;
  if (job.listenedMs < NEGLIGIBLE_GAP_MS) {
    return {
      title: 'Could not listen',
      body: `The phone could not listen for ${nickname} during the watch, so it may still be nearby.`,
    };
  }
  const body =
    lengthMs - job.listenedMs < NEGLIGIBLE_GAP_MS
      ? `${nickname} was not heard in 30 minutes. See what to check.`
      : `The phone could listen for only ${formatSpan(job.listenedMs)} of the 30 minutes, so ${nickname} may still be nearby.`;
  return { title: 'Not found', body };
}

/** For the notification that the system shows if the app is suspended or gone when the time runs out. */
export function unattendedResult(nickname: string, wasListening: boolean): Result {
  return wasListening
    ? {
        title: 'Not found',
        body: `${nickname} was not heard. If the app was closed or Bluetooth was off meanwhile, it may still be nearby.`,
      }
    : {
        title: 'The watch has ended',
        body: `The phone could not listen all the time, so ${nickname} may still be nearby.`,
      };
}
