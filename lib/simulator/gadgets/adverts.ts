import type { AdvertFields } from '@/lib/protocols/advert';
import { APPLE_COMPANY_ID } from '@/lib/protocols/apple';
import { fromHex, toHex } from '@/lib/protocols/bytes';
import { fullUuid } from '@/lib/protocols/uuid';

import type { Random } from '../random';

export const DISCOVERABLE = 0x06;

export const COMPANY = {
  microsoft: 0x0006,
  nordic: 0x0059,
  samsung: 0x0075,
  garmin: 0x0087,
  bose: 0x009e,
  sony: 0x012d,
};

const FIND_MY_STATUS = { airTag: '10', airPods: '30' };

export const randomHex = (random: Random, byteCount: number): string =>
  toHex(random.bytes(byteCount)).toUpperCase();

export const maker = (companyId: number, hex: string): AdvertFields => ({
  flags: DISCOVERABLE,
  manufacturerData: [{ companyId, data: fromHex(hex) }],
});

export const serviceData = (uuid: number, hex: string): AdvertFields => ({
  serviceData: [{ uuid: fullUuid(uuid), data: fromHex(hex) }],
});

export const listing = (...uuids: number[]): AdvertFields => ({ serviceUuids: uuids.map(fullUuid) });

/** What Apple's things send once they are away from their owner. */
export const findMyAdvert = (sender: keyof typeof FIND_MY_STATUS, keyHex: string): AdvertFields => ({
  manufacturerData: [
    { companyId: APPLE_COMPANY_ID, data: fromHex(`1219${FIND_MY_STATUS[sender]}${keyHex}0100`) },
  ],
});
