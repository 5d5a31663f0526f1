/** Ordinary scatter below the smoothed level. */
const SCATTER_DB = 3;
/** A brisk walk away from a device at arm's length loses about 10 dB in a second. */
const FASTEST_FALL_DB_PER_MS = 10 / 1000;

/**
 * Echoes that cancel out can cost a packet 20 dB, while echoes that add up give it only a few. So a packet
 * may lie no further below the smoothed level than walking away since the last one would explain.
 */
export function withoutFade(rssi: number, smoothed: number, sinceLastPacketMs: number): number {
  return Math.max(rssi, smoothed - SCATTER_DB - FASTEST_FALL_DB_PER_MS * sinceLastPacketMs);
}
