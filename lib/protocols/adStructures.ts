import type { Uuid } from '@/types/ble';

import { AD_TYPE } from './adTypes';
import { readStructures, readUuids } from './advert';
import type { AdStructure, Advert } from './advertTypes';
import { readAppearance } from './appearance';
import { describeBeacon } from './beaconText';
import { parseBeacons } from './beacons';
import { fromUtf8Bytes } from './bytes';
import { EDDYSTONE_FRAME, EDDYSTONE_UUID, TLM_VERSION } from './eddystone';
import { attributeName, companyLabel } from './names';
import { uint16LeAt, uint8At } from './numbers';
import { identifyTracker } from './trackers';
import { shortUuid, type UuidWidth } from './uuid';
import { byteCount, hexNumber, signed } from './wording';

/** `alone` is the structure read as if it were a whole advert. Null means that it is too short to read. */
type Explain = (data: Uint8Array, alone: Advert) => string | null;

/** By bit, from the lowest. */
const FLAG_MEANINGS = [
  'discoverable for a limited time',
  'discoverable',
  'Low Energy only',
  'Low Energy and Classic at once (controller)',
  'Low Energy and Classic at once (host)',
];
const URI_SCHEMES = new Map([
  [0x01, ''],
  [0x16, 'http:'],
  [0x17, 'https:'],
]);
const MS_PER_ADVERTISING_STEP = 0.625;
const MS_PER_CONNECTION_STEP = 1.25;
const NO_PREFERENCE = 0xffff;

const STRUCTURES = new Map<number, [name: string, explain: Explain]>([
  [AD_TYPE.flags, ['Flags', explainFlags]],
  [AD_TYPE.someUuids16, ['Partial list of 16-bit services', explainUuids('Offers, among others,', 2)]],
  [AD_TYPE.allUuids16, ['Complete list of 16-bit services', explainUuids('Offers', 2)]],
  [AD_TYPE.someUuids32, ['Partial list of 32-bit services', explainUuids('Offers, among others,', 4)]],
  [AD_TYPE.allUuids32, ['Complete list of 32-bit services', explainUuids('Offers', 4)]],
  [AD_TYPE.someUuids128, ['Partial list of 128-bit services', explainUuids('Offers, among others,', 16)]],
  [AD_TYPE.allUuids128, ['Complete list of 128-bit services', explainUuids('Offers', 16)]],
  [AD_TYPE.shortName, ['Shortened name', explainName('Its name starts with')]],
  [AD_TYPE.completeName, ['Complete name', explainName('Calls itself')]],
  [AD_TYPE.txPower, ['Tx power level', explainTxPower]],
  [AD_TYPE.connectionInterval, ['Connection interval range', explainConnectionInterval]],
  [AD_TYPE.solicitedUuids16, ['Solicited 16-bit services', explainUuids('Looks for a device with', 2)]],
  [AD_TYPE.solicitedUuids32, ['Solicited 32-bit services', explainUuids('Looks for a device with', 4)]],
  [AD_TYPE.solicitedUuids128, ['Solicited 128-bit services', explainUuids('Looks for a device with', 16)]],
  [AD_TYPE.serviceData16, ['Service data', explainServiceData]],
  [AD_TYPE.serviceData32, ['Service data (32-bit UUID)', explainServiceData]],
  [AD_TYPE.serviceData128, ['Service data (128-bit UUID)', explainServiceData]],
  [AD_TYPE.appearance, ['Appearance', explainAppearance]],
  [AD_TYPE.advertisingInterval, ['Advertising interval', explainAdvertisingInterval]],
  [AD_TYPE.uri, ['URI', explainUri]],
  [AD_TYPE.manufacturerData, ['Manufacturer data', explainManufacturerData]],
]);

/** The name of a structure's type, and one line on what this one says. */
export function explainStructure(structure: AdStructure): { name: string; explanation: string } {
  const known = STRUCTURES.get(structure.type);
  if (!known) {
    return {
      name: `Type ${hexNumber(structure.type, 2)}`,
      explanation: `${byteCount(structure.data.length)} of a type that this app does not decode.`,
    };
  }
  const [name, explain] = known;
  return { name, explanation: explain(structure.data, readStructures([structure])) ?? 'Too short to read.' };
}

function explainFlags(data: Uint8Array): string {
  const meanings = FLAG_MEANINGS.filter((_, bit) => (uint8At(data, 0) >> bit) & 1);
  return meanings.length === 0 ? 'No known flag is set.' : `Says it is ${meanings.join(', ')}.`;
}

function explainUuids(lead: string, width: UuidWidth): Explain {
  return (data) => {
    if (data.length === 0) return 'The list is empty.';
    const uuids = readUuids(data, width);
    return uuids.length === 0 ? null : `${lead} ${uuids.map(serviceLabel).join(', ')}.`;
  };
}

function explainName(lead: string): Explain {
  return (_, { name }) => (name === null ? 'The name is blank.' : `${lead} “${name}”.`);
}

function explainTxPower(_: Uint8Array, { txPower }: Advert): string | null {
  return txPower === null ? null : `Transmits at ${signed(txPower)} dBm.`;
}

function explainConnectionInterval(data: Uint8Array): string | null {
  if (data.length < 4) return null;
  const [shortest, longest] = [uint16LeAt(data, 0), uint16LeAt(data, 2)].map((steps) =>
    steps === NO_PREFERENCE ? 'any' : `${steps * MS_PER_CONNECTION_STEP} ms`,
  );
  return `Preferred time between exchanges when connected: shortest ${shortest}, longest ${longest}.`;
}

function explainAdvertisingInterval(data: Uint8Array): string | null {
  return data.length < 2 ? null : `Advertises every ${uint16LeAt(data, 0) * MS_PER_ADVERTISING_STEP} ms.`;
}

function explainAppearance(_: Uint8Array, { appearance }: Advert): string | null {
  if (appearance === null) return null;
  const label = readAppearance(appearance)?.label;
  const number = hexNumber(appearance, 4);
  return `Gives its kind as ${label ? `${label} (${number})` : number}.`;
}

function explainUri(data: Uint8Array): string | null {
  if (data.length < 2) return null;
  const scheme = URI_SCHEMES.get(uint8At(data, 0));
  if (scheme === undefined) return 'An address with a scheme that this app does not decode.';
  return `Points to ${scheme}${fromUtf8Bytes(data.subarray(1)).replace(/\s+/g, ' ')}`;
}

function explainServiceData(_: Uint8Array, alone: Advert): string | null {
  const [entry] = alone.serviceData;
  if (!entry) return null;
  const size = byteCount(entry.data.length);
  const eddystoneNote = entry.uuid === EDDYSTONE_UUID ? otherEddystoneFrame(entry.data) : null;
  const content = knownContent(alone) ?? eddystoneNote;
  // Where the content is known, the service's name could mislead: Find Hub borrows Eddystone's UUID.
  return content
    ? `${size} for ${shortUuid(entry.uuid)}: ${content}.`
    : `${size} for ${serviceLabel(entry.uuid)}.`;
}

function explainManufacturerData(_: Uint8Array, alone: Advert): string | null {
  const [entry] = alone.manufacturerData;
  if (!entry) return null;
  const content = knownContent(alone);
  const origin = `${byteCount(entry.data.length)} in a format set by ${companyLabel(entry.companyId)}`;
  return content ? `${origin}: ${content}.` : `${origin}.`;
}

function knownContent(alone: Advert): string | null {
  const [beacon] = parseBeacons(alone);
  if (beacon) return `an ${describeBeacon(beacon).title} frame`;
  const tracker = identifyTracker(alone);
  return tracker && `${tracker.label} signature`;
}

function otherEddystoneFrame(data: Uint8Array): string {
  if (data[0] === EDDYSTONE_FRAME.eid) return 'an Eddystone-EID frame, whose identifier keeps changing';
  if (data[0] === EDDYSTONE_FRAME.tlm && data[1] === TLM_VERSION.encrypted)
    return 'an encrypted Eddystone-TLM frame';
  return 'a malformed or unknown Eddystone frame';
}

function serviceLabel(uuid: Uuid): string {
  const name = attributeName(uuid);
  return name === null ? shortUuid(uuid) : `${name} (${shortUuid(uuid)})`;
}
