import Papa from 'papaparse';

import { messageOf } from '@/utils/errors';

export interface Packet {
  atMs: number;
  rssi: number;
}

/** Longer than any search, and far shorter than a clock time pasted in by mistake. */
const LONGEST_RECORDING_MS = 24 * 60 * 60 * 1000;
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const LONGEST_QUOTE = 60;

function quote(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}

function checkHeader(header: string[], columns: string[]): void {
  for (const column of columns) {
    if (!header.includes(column)) {
      throw new Error(
        `no ${column} column in ${quote(header.join(','))}; the file must be UTF-8 CSV that starts with its header`,
      );
    }
    if (header.indexOf(column) !== header.lastIndexOf(column)) {
      throw new Error(`the header names ${column} more than once`);
    }
  }
}

function numberIn(cells: string[], header: string[], column: string): number {
  const cell = cells[header.indexOf(column)]?.trim();
  if (!cell) throw new Error(`${column} is empty`);
  const value = Number(cell);
  if (!DECIMAL_NUMBER.test(cell) || !Number.isFinite(value)) {
    throw new Error(`${column} is ${quote(cell)}, not a plain number such as 1250 or -67.5`);
  }
  return value;
}

function checkTime(atMs: number, previousMs: number): void {
  if (atMs < 0) throw new Error(`t_ms is ${atMs}; times count up from 0`);
  if (atMs < previousMs)
    throw new Error(`t_ms goes back from ${previousMs} to ${atMs}; sort the rows by time`);
  if (atMs > LONGEST_RECORDING_MS) {
    throw new Error(
      `t_ms is ${atMs}, over the limit of ${LONGEST_RECORDING_MS} (24 hours); count from the start of the recording`,
    );
  }
}

/** Calls `take` with each row that is not blank, and puts the row's line before any error. */
function forEachRow(text: string, take: (cells: string[]) => void): void {
  const csv = text.replace(/\r\n?/g, '\n');
  let rowStart = 0;
  Papa.parse<string[]>(csv, {
    skipEmptyLines: 'greedy',
    step({ data, errors, meta }) {
      try {
        if (errors.some(({ type }) => type === 'Quotes'))
          throw new Error('a quotation mark is not closed properly');
        take(data);
      } catch (cause) {
        const skipped = csv.slice(rowStart).search(/[^\s,;|]/);
        const line = csv.slice(0, rowStart + Math.max(0, skipped)).split('\n').length;
        throw new Error(`line ${line}: ${messageOf(cause)}`, { cause });
      }
      rowStart = meta.cursor;
    },
  });
}

/**
 * The packets of a CSV recording, in order. Each also carries the numbers of `extraColumns`.
 * Throws a message that names the line and the cause.
 */
export function parseRecording<Column extends string = never>(
  csv: string,
  extraColumns: Column[] = [],
): (Packet & Record<Column, number>)[] {
  const packets: Packet[] = [];
  let header: string[] | null = null;

  forEachRow(csv, (cells) => {
    if (header === null) {
      header = cells.map((name) => name.trim().toLowerCase());
      checkHeader(header, ['t_ms', 'rssi', ...extraColumns]);
      return;
    }
    if (cells.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new Error(
        `${cells.length} cells under a header of ${header.length}; write decimals with a point`,
      );
    }
    const packet = { atMs: numberIn(cells, header, 't_ms'), rssi: numberIn(cells, header, 'rssi') };
    checkTime(packet.atMs, packets.at(-1)?.atMs ?? 0);
    for (const column of extraColumns) Object.assign(packet, { [column]: numberIn(cells, header, column) });
    packets.push(packet);
  });

  if (header === null) throw new Error('line 1: the file is empty; it needs the columns t_ms and rssi');
  if (packets.length === 0) throw new Error('line 2: there are no packets under the header');
  return packets as (Packet & Record<Column, number>)[];
}
