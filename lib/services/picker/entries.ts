import type { PairedDevice } from '@/lib/ble/paired';
import { addressesOf, fingerprintOf } from '@/lib/identity/fingerprint';
import { barOf } from '@/lib/radar/formulas';
import type { DeviceRow } from '@/lib/stores/deviceList';
import type { PickRow } from '@/lib/stores/picker';
import { UNNAMED, idEnd } from '@/lib/wording/devices';
import { pairedWords, productWords, sentence, titleOf } from '@/lib/wording/pick';
import type { NearbyDevice } from '@/types/listening';
import type { DeviceKind, SavedDevice } from '@/types/records';

import type { Core } from '../core';
import { fingerprintOfPaired } from '../pairedFingerprint';

/** An advertising device that is a paired one, by address or only by name. */
export interface Pairing {
  paired: PairedDevice;
  isSure: boolean;
}

/** What is worked out once for each change in what a device sends. */
export interface Description extends Pick<PickRow, 'title' | 'details' | 'kind' | 'isSaved'> {
  pairing: Pairing | null;
}

type Parts = Pick<Core, 'identity' | 'saved' | 'settings'>;

/** A saved device's "Other" is only the default, so it does not outweigh what the device says. */
const kindOf = (saved: SavedDevice | undefined, stated: DeviceKind | null): DeviceKind | null =>
  saved && saved.kind !== 'other' ? saved.kind : stated;

export function describeHeard(parts: Parts, device: NearbyDevice, allPaired: PairedDevice[]): Description {
  const { deviceId, name, product } = device;
  const saved = parts.saved.byAddress(deviceId);
  const paired = parts.identity.pairedAs(saved ?? device, allPaired);
  const isSure = paired !== undefined && addressesOf(saved ?? device).includes(paired.deviceId);
  const title = saved?.nickname ?? titleOf(name, product);
  const details = sentence([
    name === null && !saved && title !== UNNAMED && UNNAMED,
    productWords(title, product),
    parts.settings.store.getState().proMode && idEnd(deviceId),
  ]);
  // Most devices stop advertising while connected, so a namesake of one is likely to be a neighbour's.
  const pairing = paired && (isSure || paired.link === null) ? { paired, isSure } : null;
  return { title, details, kind: kindOf(saved, product.kind), isSaved: saved !== undefined, pairing };
}

export const signalOf = ({ isLive, rssi, secondsAgo }: DeviceRow): PickRow['signal'] => ({
  bar: isLive ? barOf(rssi) : null,
  secondsAgo,
});

/**
 * `heard` is the advertising device that the row stands for too. One that only shares the name is not
 * searched for directly: the search starts from the pairing, and treats it as "may be yours".
 */
export function pairedRow(
  { saved }: Parts,
  paired: PairedDevice,
  heard: { row: PickRow; isSure: boolean } | null,
  guessCount: number,
): PickRow {
  const own = fingerprintOfPaired(paired);
  const record = saved.byAddress(paired.deviceId);
  const title = record?.nickname ?? paired.name ?? UNNAMED;
  const product = heard?.row.device.product ?? own.product;
  return {
    key: `paired:${paired.deviceId}`,
    device: heard?.isSure ? fingerprintOf({ ...heard.row.device, pairing: own.pairing }) : own,
    title,
    ownersName: paired.name,
    details: sentence([pairedWords(paired, guessCount), heard?.isSure && productWords(title, product)]),
    kind: kindOf(record, own.product.kind ?? product.kind),
    signal: heard?.row.signal ?? null,
    isConnected: paired.link !== null,
    isNew: heard?.row.isNew ?? false,
    isSaved: record !== undefined,
    resembles: null,
  };
}
