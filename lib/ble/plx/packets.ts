import type { Device } from 'react-native-ble-plx';

import { isTooLongForLegacy } from '@/lib/ble/onAir';
import { encodeAdvert } from '@/lib/protocols/advert';
import type { ManufacturerData } from '@/lib/protocols/advertTypes';
import { fromBase64, toBase64 } from '@/lib/protocols/bytes';
import { uint16LeAt } from '@/lib/protocols/numbers';
import type { Packet } from '@/types/ble';
import type { PhoneSystem } from '@/types/phone';

export const RSSI_UNAVAILABLE = 127;
const COMPANY_BYTES = 2;
const PAYLOADS_PER_GENERATION = 1024;
/** Earlier versions do not say whether a device is connectable, so it is worth trying. */
const ANDROID_8 = 26;

function readManufacturerData(base64: string | null): ManufacturerData[] {
  const bytes = fromBase64(base64 ?? '');
  if (bytes.length < COMPANY_BYTES) return [];
  return [{ companyId: uint16LeAt(bytes, 0), data: bytes.subarray(COMPANY_BYTES) }];
}

function rebuildPayload(device: Device): string {
  const serviceData = Object.entries(device.serviceData ?? {})
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([uuid, data]) => ({ uuid, data: fromBase64(data) }));
  return toBase64(
    encodeAdvert({
      name: device.localName,
      txPower: device.txPowerLevel,
      serviceUuids: device.serviceUUIDs ?? [],
      serviceData,
      manufacturerData: readManufacturerData(device.manufacturerData),
    }),
  );
}

/** The name comes last, as the only field that may hold a separator. */
function fieldsKey({ manufacturerData, txPowerLevel, serviceUUIDs, serviceData, localName }: Device): string {
  let key = `${manufacturerData ?? ''}|${txPowerLevel}|${serviceUUIDs ? serviceUUIDs.join() : ''}`;
  if (serviceData) for (const uuid in serviceData) key += `;${uuid}:${serviceData[uuid]}`;
  return `${key}|${localName ?? ''}`;
}

/**
 * iOS hands over fields instead of bytes. Payloads are remembered by content, since many devices alternate
 * between a few. Two generations bound the memory and keep whatever is still being heard.
 */
function createPayloadRebuilder(): (device: Device) => string {
  let recent = new Map<string, string>();
  let older = new Map<string, string>();
  return (device) => {
    const key = fieldsKey(device);
    const known = recent.get(key);
    if (known !== undefined) return known;
    const payload = older.get(key) ?? rebuildPayload(device);
    if (recent.size >= PAYLOADS_PER_GENERATION) {
      older = recent;
      recent = new Map();
    }
    recent.set(key, payload);
    return payload;
  };
}

export function createPacketReader({ os, apiLevel }: PhoneSystem): (device: Device) => Packet {
  const rebuild = os === 'ios' ? createPayloadRebuilder() : null;
  const assumeConnectable = os === 'android' && apiLevel < ANDROID_8;
  return (device) => {
    const payload = rebuild ? rebuild(device) : (device.rawScanRecord ?? '');
    return {
      deviceId: device.id,
      rssi: device.rssi ?? RSSI_UNAVAILABLE,
      connectable: assumeConnectable || device.isConnectable === true,
      payload,
      cachedName: device.name ?? null,
      extended: !rebuild && isTooLongForLegacy(payload),
    };
  };
}
