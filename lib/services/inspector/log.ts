import Papa from 'papaparse';

import { fromHex, fromUtf8Bytes } from '@/lib/protocols/bytes';
import type { GattLogEntry } from '@/types/records';

export const LOG_CAP = 500;

/** Adding an entry or reading a page costs the same however long the log is. */
export interface GattLog {
  add(entry: Omit<GattLogEntry, 'id'>, isUnlimited: boolean): void;
  size(): number;
  /** Newest first, starting `skip` entries back. */
  page(skip: number, count: number): GattLogEntry[];
  /** The newest entry's id. Ids count up from 1. */
  lastId(): number;
  clear(): void;
}

export function createGattLog(): GattLog {
  /** What was in the log while it was unlimited. It stays when the limit comes back. */
  let kept: GattLogEntry[] = [];
  let capped: GattLogEntry[] = [];
  let lastId = 0;

  const size = (): number => kept.length + capped.length;

  return {
    size,
    lastId: () => lastId,
    add(entry, isUnlimited) {
      lastId += 1;
      capped.push({ ...entry, id: lastId });
      if (isUnlimited) kept.push(...capped.splice(0));
      else if (capped.length > LOG_CAP) capped.shift();
    },
    page(skip, count) {
      const entries: GattLogEntry[] = [];
      for (let index = size() - 1 - skip; index >= 0 && entries.length < count; index -= 1) {
        const entry = kept[index] ?? capped[index - kept.length];
        if (entry) entries.push(entry);
      }
      return entries;
    },
    clear() {
      kept = [];
      capped = [];
    },
  };
}

/** Also after leading spaces, which some spreadsheets skip. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

/** Oldest first. Hex carries "0x", or a spreadsheet would read 0010 as ten and 1E05 as 100000. */
export function logToCsv(log: GattLog): string {
  const data = log
    .page(0, log.size())
    .reverse()
    .map(({ at, deviceId, charUuid, kind, bytes }) => {
      const text = fromUtf8Bytes(fromHex(bytes)).replace(/[\u0000-\u0008\u000b-\u001f\u007f]/g, '\ufffd');
      return [new Date(at).toISOString(), deviceId, charUuid, kind, `0x${bytes}`, text];
    });
  const fields = ['time', 'device', 'characteristic', 'kind', 'hex', 'text'];
  return Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_START });
}
