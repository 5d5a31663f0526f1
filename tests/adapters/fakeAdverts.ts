import { encodeAdvert } from '@/lib/protocols/advert';
import { toBase64, toUtf8Bytes } from '@/lib/protocols/bytes';
import type { TestDevice } from './bleHarness';

const APPLE = 0x004c;
const ANDROID_RECORD_BYTES = 62;

/** What ble-plx's Java (ScanResultToJsObjectConverter) or Swift (ScannedPeripheral) sends for one advert. */
export function toScanResult(
  os: string,
  id: string,
  { advert, services, pairing }: TestDevice,
  rssi: number,
) {
  const maker = advert.manufacturerData
    ?.filter(({ companyId }) => os !== 'ios' || companyId !== APPLE)
    .at(-1);
  const fields = {
    id,
    name: (pairing?.classicAddress === null ? pairing.name : advert.name) ?? null,
    rssi,
    mtu: 23,
    localName: advert.name ?? null,
    manufacturerData: maker
      ? toBase64(Uint8Array.of(maker.companyId, maker.companyId >> 8, ...maker.data))
      : null,
    serviceData: advert.serviceData
      ? Object.fromEntries(advert.serviceData.map(({ uuid, data }) => [uuid, toBase64(data)]))
      : null,
    serviceUUIDs: advert.serviceUuids ?? null,
    txPowerLevel: advert.txPower ?? null,
    isConnectable: services !== undefined,
    solicitedServiceUUIDs: null,
    overflowServiceUUIDs: null,
  };
  if (os === 'ios') return { ...fields, rawScanRecord: toBase64(toUtf8Bytes(JSON.stringify(fields))) };
  const bytes = encodeAdvert(advert);
  const padded = new Uint8Array(Math.max(bytes.length, ANDROID_RECORD_BYTES));
  padded.set(bytes);
  return { ...fields, rawScanRecord: toBase64(padded) };
}

/** `filters` is the option that the patch adds, and only Android reads it. */
export function passesFilters(os: string, { address, advert, extended }: TestDevice, { uuids, options }) {
  if (os === 'android' && extended && options?.legacyScan !== false) return false;
  const matches = [
    ...(uuids ?? []).map((uuid) => advert.serviceUuids?.includes(uuid)),
    ...((os === 'android' && options?.filters) || []).map((filter) => {
      if ('deviceAddress' in filter) return filter.deviceAddress === address;
      if ('deviceName' in filter) return filter.deviceName === advert.name;
      if ('serviceDataUUID' in filter)
        return advert.serviceData?.some(({ uuid }) => uuid === filter.serviceDataUUID);
      return advert.manufacturerData?.some(({ companyId }) => companyId === filter.manufacturerId);
    }),
  ];
  return matches.length === 0 || matches.some(Boolean);
}
