export type Zone = 'Very close' | 'Near' | 'In the room' | 'Far';
export type Arrow = 'warmer' | 'colder' | 'steady';

export interface LiveSignal {
  /** In dBm. */
  smoothed: number;
  /** 0–100. */
  bar: number;
  /** The zone of `smoothed` at this instant. */
  zone: Zone;
  /** The zone to show: it follows `zone` once a change has held for a second. */
  heldZone: Zone;
  arrow: Arrow;
  /** Whether the evidence supports a warmer or colder arrow; a faint one could be noise. */
  firm: boolean;
  intervalMs: number;
}

export type RadarReading =
  | { state: 'waiting' }
  | ({ state: 'live'; lastHeardAt: number } & LiveSignal)
  | { state: 'lost'; lastHeardAt: number; lastSmoothed: number };

/** Samples in, readings out. Times are milliseconds on any one clock that never runs backwards. */
export interface Radar {
  /** Drops unusable readings. */
  hear(at: number, rssi: number): void;
  /** Depends on the samples and `now` alone, not on when or how often it was read before. */
  read(now: number): RadarReading;
}
