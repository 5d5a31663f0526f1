import type { Packet } from './parseRecording';

const ROW_EVERY_MS = 250;

/** Anything that takes packets and can be asked what it shows: the radar, or a baseline. */
export interface Listener<Reading> {
  hear(at: number, rssi: number): void;
  read(now: number): Reading;
}

/** A reading for each multiple of 250 ms up to the last packet, from the packets up to and including it. */
export function* playBack<Reading>(
  packets: Packet[],
  listener: Listener<Reading>,
): Generator<{ atMs: number; reading: Reading }> {
  let atMs = 0;
  for (const packet of packets) {
    for (; atMs < packet.atMs; atMs += ROW_EVERY_MS) yield { atMs, reading: listener.read(atMs) };
    listener.hear(packet.atMs, packet.rssi);
  }
  if (atMs === packets.at(-1)?.atMs) yield { atMs, reading: listener.read(atMs) };
}
