import type { Clock } from '@/lib/phone/clock';
import type { Connection, Link } from '@/types/ble';
import { SECOND_MS } from '@/utils/time';
import { withTimeLimit } from '@/utils/timeLimit';

import { bleFailure } from './failure';

const RSSI_LIMIT_MS = 5 * SECOND_MS;
const DISCOVERY_LIMIT_MS = 20 * SECOND_MS;
/** A read or a write may have to wait while the user answers a request to pair. */
const ATTRIBUTE_LIMIT_MS = 30 * SECOND_MS;

/** The same link, but each call that goes unanswered fails with `timedOut`. */
export function withTimeLimits(link: Link, clock: Clock): Link {
  function within<Result>(limitMs: number, call: Promise<Result>): Promise<Result> {
    return withTimeLimit(call, limitMs, clock.after).catch((error: Error) => {
      // The link's own failures all carry a code.
      throw 'code' in error ? error : bleFailure('timedOut');
    });
  }

  const readRssi = (): Promise<number> => within(RSSI_LIMIT_MS, link.readRssi());

  async function discover(): Promise<Connection> {
    const connection = await within(DISCOVERY_LIMIT_MS, link.discover());
    return {
      ...connection,
      readRssi,
      read: (key) => within(ATTRIBUTE_LIMIT_MS, connection.read(key)),
      readDescriptor: (key) => within(ATTRIBUTE_LIMIT_MS, connection.readDescriptor(key)),
      write: (key, value, kind) => within(ATTRIBUTE_LIMIT_MS, connection.write(key, value, kind)),
    };
  }

  return { readRssi, discover };
}
