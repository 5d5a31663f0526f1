import type { ManufacturerData } from '@/types/advert';

export const APPLE_COMPANY_ID = 0x004c;

/** The first byte after Apple's company number. A length byte follows it. */
export const APPLE_MESSAGE = { iBeacon: 0x02, proximityPairing: 0x07, watch: 0x0b, findMy: 0x12 } as const;

/** By bits 4 and 5 of the status byte. `device` is an iPhone, a Mac or the like. */
const FIND_MY_SENDERS = ['device', 'airTag', 'accessory', 'airPods'] as const;
const FIND_MY_SEPARATED_LENGTH = 0x19;

export interface FindMyMessage {
  /** Null when the message ends before its status byte. */
  sender: (typeof FIND_MY_SENDERS)[number] | null;
  separated: boolean;
}

export function isAppleMessage({ companyId, data }: ManufacturerData, message: number): boolean {
  return companyId === APPLE_COMPANY_ID && data[0] === message;
}

export function parseFindMy(entry: ManufacturerData): FindMyMessage | null {
  if (!isAppleMessage(entry, APPLE_MESSAGE.findMy)) return null;
  const status = entry.data[2];
  return {
    sender: status === undefined ? null : (FIND_MY_SENDERS[(status >> 4) & 0b11] ?? null),
    separated: entry.data[1] === FIND_MY_SEPARATED_LENGTH,
  };
}
