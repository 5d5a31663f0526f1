import { ARROW_WINDOW_MS } from './formulas';

/** Nobody turns back twice within this time, so a level that does is showing noise. */
const ZIGZAG_WITHIN_MS = 1000;
/** A zigzag counts for as long as the arrow looks back, and for a whole approach to a slow advertiser. */
const NOISY_FOR_MS = 2 * ARROW_WINDOW_MS;
const NOISY_FOR_PACKETS = 20;

/**
 * Says of each packet whether the signal is noisy: whether it has lately gone up, down and up again (or the
 * reverse) in quick succession. Constants, steps, ramps and a walk there and back never do.
 */
export function createNoiseDetector(): (at: number, rssi: number) => boolean {
  let previousRssi: number | null = null;
  let direction = 0;
  let packet = 0;
  let turn = { at: -Infinity, packet: -Infinity };
  let zigzag = turn;

  return (at, rssi) => {
    packet++;
    const newDirection = Math.sign(rssi - (previousRssi ?? rssi));
    if (newDirection * direction < 0) {
      const isZigzag = at - turn.at <= ZIGZAG_WITHIN_MS || packet - turn.packet === 1;
      turn = { at, packet };
      if (isZigzag) zigzag = turn;
    }
    if (newDirection !== 0) direction = newDirection;
    previousRssi = rssi;
    return at - zigzag.at < NOISY_FOR_MS || packet - zigzag.packet < NOISY_FOR_PACKETS;
  };
}
