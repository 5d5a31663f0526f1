import type { Uuid } from './ble';

// Times are milliseconds since 1970.

export const DEVICE_KINDS = ['earbuds', 'watch', 'band', 'other'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** What a device can be recognised and filtered by when its address changes. */
export interface Fingerprint {
  deviceId: string;
  advertisedName: string | null;
  manufacturerId: number | null;
  serviceUuids: Uuid[];
  serviceDataUuids: Uuid[];
  connectable: boolean;
}

export interface SavedDevice extends Fingerprint {
  id: string;
  nickname: string;
  kind: DeviceKind;
  createdAt: number;
  lastFoundAt: number | null;
}

export type SearchOutcome = 'active' | 'found' | 'abandoned' | 'lost_signal';

export interface SearchSession {
  id: string;
  savedDeviceId: string | null;
  deviceId: string;
  startedAt: number;
  endedAt: number | null;
  outcome: SearchOutcome;
  soundOn: boolean;
  vibrationOn: boolean;
}

export interface WatchJob {
  id: string;
  savedDeviceId: string;
  startedAt: number;
  expiresAt: number;
  state: 'running' | 'detected' | 'expired' | 'cancelled';
  /** How much of the watch the phone could listen for. */
  listenedMs: number;
}

export interface HrSample {
  t: number;
  bpm: number;
  /** In milliseconds. */
  rr: number[];
}

/** Its samples are stored apart, so that a list of sessions never loads them. */
export interface HrSession {
  id: string;
  strapDeviceId: string;
  strapName: string | null;
  startedAt: number;
  endedAt: number | null;
  state: 'running' | 'paused_lost' | 'stopped';
  /** Null until there is a sample. */
  avg: number | null;
  max: number | null;
  min: number | null;
  maxHr: number;
  /** Time with usable readings, and time without. Together they are the session's length. */
  recordedMs: number;
  pausedMs: number;
  /** False until "Save session". */
  saved: boolean;
}

export type TrackerType = 'airtag_like' | 'tile_like' | 'smarttag_like' | 'generic_find_my';

export interface TrackerSighting {
  deviceId: string;
  type: TrackerType;
  /** The product or network, in words. */
  label: string;
  canSound: boolean;
  firstSeen: number;
  lastSeen: number;
  /** Separate scans that heard it, not packets. */
  count: number;
  ignored: boolean;
}

export interface GattLogEntry {
  id: number;
  deviceId: string;
  charUuid: Uuid;
  kind: 'read' | 'write' | 'notify' | 'indicate';
  at: number;
  /** In hex. */
  bytes: string;
}

export interface Settings {
  onboarded: boolean;
  proMode: boolean;
  soundDefault: boolean;
  vibrationDefault: boolean;
  /** 0–1. */
  volume: number;
  maxHr: number;
  adFreeUntil: number | null;
  toolsUnlockedUntil: number | null;
}
