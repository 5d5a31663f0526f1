import { AD_TYPE } from '@/lib/protocols/adTypes';
import type { Advert } from '@/lib/protocols/advertTypes';
import { fromUtf8Bytes } from '@/lib/protocols/bytes';

/** A legacy advertisement and its scan response hold 62 bytes between them, which is 84 in base64. */
const LEGACY_PAYLOAD_CHARS = 84;

export const isTooLongForLegacy = (payload: string): boolean => payload.length > LEGACY_PAYLOAD_CHARS;

/** What Android's name filter compares: the last name in the packet, with its padding. */
export function nameAsSent({ structures }: Advert): string | null {
  const names = structures.filter(({ type }) => type === AD_TYPE.completeName || type === AD_TYPE.shortName);
  const last = names.at(-1);
  return last ? fromUtf8Bytes(last.data) : null;
}
