import type { AdvertFields } from '@/lib/protocols/advert';
import { APPLE_COMPANY_ID } from '@/lib/protocols/apple';
import { toSpacedHex } from '@/lib/protocols/bytes';
import { fullUuid } from '@/lib/protocols/uuid';

import { FLAT_SIZE } from '../flat';
import { type Gadget, createGadget } from '../gadget';
import type { Random } from '../random';
import { COMPANY } from './adverts';

export const randomAddress = (random: Random): string => toSpacedHex(random.bytes(6)).replaceAll(' ', ':');

/** Mostly unnamed phones, laptops and earbuds, as in a station. */
export function strangersAdvert(random: Random, index: number): AdvertFields {
  const made = (companyId: number, ...head: number[]): AdvertFields => ({
    flags: 0x1a,
    txPower: 8,
    manufacturerData: [{ companyId, data: Uint8Array.of(...head, ...random.bytes(5)) }],
  });
  switch (index % 5) {
    case 0:
      return { ...made(COMPANY.samsung, 0x42, 0x04), name: `Speaker ${index}` };
    case 1:
      return made(COMPANY.microsoft, 0x01, 0x09);
    case 2:
      return { serviceData: [{ uuid: fullUuid(0xfe2c), data: random.bytes(8) }] };
    default:
      return made(APPLE_COMPANY_ID, 0x10, 0x05);
  }
}

export function createCrowd(random: Random, size: number): Gadget[] {
  return Array.from({ length: size }, (_, index) =>
    createGadget({
      label: `Stranger ${index + 1}`,
      address: randomAddress(random),
      position: { x: random.next() * FLAT_SIZE.width, y: random.next() * FLAT_SIZE.height },
      power: -50 - random.next() * 10,
      adverts: [strangersAdvert(random, index)],
    }),
  );
}
