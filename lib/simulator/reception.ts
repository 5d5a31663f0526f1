import { nameAsSent } from '@/lib/ble/onAir';
import { scanNeedsLocation } from '@/lib/phone/system';
import { type AdvertFields, encodeAdvert, parseAdvert } from '@/lib/protocols/advert';
import type { Advert } from '@/lib/protocols/advertTypes';
import { APPLE_COMPANY_ID } from '@/lib/protocols/apple';
import { parseBeacons } from '@/lib/protocols/beacons';
import { toBase64 } from '@/lib/protocols/bytes';
import type { ScanFilter } from '@/types/ble';
import type { PhoneSystem } from '@/types/phone';

import type { Gadget } from './gadget';

/** What a system makes of an advert before the app sees it. */
export interface Reception {
  payload: string;
  advert: Advert;
}

/** An iPhone shows no address, only an identifier of its own making. */
export function deviceIdOn({ os }: PhoneSystem, address: string): string {
  if (os === 'android') return address;
  const digits = address.replaceAll(':', '');
  return `${digits.slice(0, 8)}-51A0-4C7E-B3D2-${digits}`;
}

/** The system ties a paired name to an advertisement only if the bond is with that very address. */
export function cachedNameOf({ pairing, address }: Gadget): string | null {
  return pairing && (pairing.classicAddress ?? address) === address ? pairing.name : null;
}

function withoutWhatIosHides(fields: AdvertFields): AdvertFields {
  const { name, txPower, serviceUuids, serviceData, manufacturerData } = fields;
  const others = manufacturerData?.filter(({ companyId }) => companyId !== APPLE_COMPANY_ID);
  return { name, txPower, serviceUuids, serviceData, manufacturerData: others };
}

/** Null for an advert that the system keeps from the app. */
export function receive(system: PhoneSystem, fields: AdvertFields): Reception | null {
  const bytes = encodeAdvert(system.os === 'ios' ? withoutWhatIosHides(fields) : fields);
  const advert = parseAdvert(bytes);
  const hidesBeacons = system.os === 'android' && !scanNeedsLocation(system);
  if (hidesBeacons && parseBeacons(advert).some(({ type }) => type !== 'altBeacon')) return null;
  return { payload: toBase64(bytes), advert };
}

export function passes(filter: ScanFilter, address: string, advert: Advert): boolean {
  switch (filter.by) {
    case 'address':
      return filter.address === address;
    case 'name':
      return filter.name === nameAsSent(advert);
    case 'manufacturer':
      return advert.manufacturerData.some(({ companyId }) => companyId === filter.manufacturerId);
    case 'serviceUuid':
      return advert.serviceUuids.includes(filter.uuid);
    case 'serviceData':
      return advert.serviceData.some(({ uuid }) => uuid === filter.uuid);
  }
}
