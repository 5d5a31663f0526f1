import { signed } from '@/lib/protocols/wording';
import type { NearbyDevice } from '@/types/listening';
import type { DeviceKind } from '@/types/records';

export const KIND_LABELS: Record<DeviceKind, string> = {
  earbuds: 'Earbuds',
  watch: 'Watch',
  band: 'Band',
  other: 'Other',
};

export const UNNAMED = 'Unnamed';

/** Enough of an address or identifier to tell two devices apart. No line breaks after the dots. */
export const idEnd = (deviceId: string): string => `…\u2060${deviceId.slice(-5)}`;

export function cluesOf({ identity, deviceId }: NearbyDevice): string {
  return [identity.maker, identity.label, idEnd(deviceId)].filter(Boolean).join(' · ');
}

/** What to call a device where there is room for a few words only. */
export function shortNameOf({ name, identity, deviceId }: NearbyDevice): string {
  return name ?? `${identity.label ?? UNNAMED} ${idEnd(deviceId)}`;
}

export const formatDbm = (rssi: number): string => `${signed(rssi)} dBm`;
