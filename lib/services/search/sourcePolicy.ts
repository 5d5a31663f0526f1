import { SECOND_MS } from '@/utils/time';

import type { SourceName } from './sources';

/** A connection is read twice a second, so one that has been quiet this long has stopped answering. */
const CONNECTION_FRESH_MS = 3 * SECOND_MS;

/** The one source that the radar reads. The two measure differently, so they are never blended. */
export function chooseSource(isConnected: boolean, sinceConnectionReadMs: number): SourceName {
  return isConnected && sinceConnectionReadMs <= CONNECTION_FRESH_MS ? 'connection' : 'adverts';
}

export interface ConnectionReasons {
  mayConnect: boolean;
  /** Ringing connects, and a connected device often stops advertising. */
  isRinging: boolean;
  /** The phone cannot scan for it, as a locked iPhone cannot. */
  isScanPaused: boolean;
  isConnectedToPhone: boolean;
  /** It was not advertising while the app left it free to, and it had not faded out of range. */
  isSilent: boolean;
}

/** Advertisements are preferred: a connection can silence the device and take its only slot. */
export function wantsConnection(reasons: ConnectionReasons): boolean {
  const { mayConnect, isRinging, isScanPaused, isConnectedToPhone, isSilent } = reasons;
  return mayConnect && (isRinging || isScanPaused || isConnectedToPhone || isSilent);
}
