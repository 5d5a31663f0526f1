import fc from 'fast-check';
import { parseAdvert } from '@/lib/protocols/advert';
import { fromHex } from '@/lib/protocols/bytes';

export const QUICK = { seed: 5, numRuns: 300 };

export const hex = (spaced) => fromHex(spaced.replace(/ /g, ''));

/** Each argument is a structure's type and data in hex. Length bytes are added here. */
export const payload = (...structures) =>
  Uint8Array.from(structures.map(hex).flatMap((bytes) => [bytes.length, ...bytes]));

export const advertOf = (...structures) => parseAdvert(payload(...structures));

export const uint16 = fc.integer({ min: 0, max: 0xffff });
export const int8 = fc.integer({ min: -128, max: 127 });

// Random bytes almost never start like a known frame, so most generated structures are given such a start.
const OPENINGS = [
  ...['01', '03', '05', '07', '08', '09', '0a', '12', '14', '16', '19', '1a', '20', '21', '24', '3d', 'ff'],
  ...['ff4c000215', 'ff4c0007', 'ff4c0012', 'ff4c001219', 'ff1801beac', '165afd', '16b2fc', '16edfe'],
  ...['16aafe', '16aafe00', '16aafe100003', '16aafe2000', '16aafe2001', '16aafe30', '16aafe41'],
];

export const plausiblePayload = fc
  .array(fc.tuple(fc.constantFrom(...OPENINGS), fc.uint8Array({ maxLength: 26, size: 'max' })), {
    maxLength: 5,
  })
  .map((structures) =>
    Uint8Array.from(
      structures.flatMap(([opening, rest]) => [opening.length / 2 + rest.length, ...hex(opening), ...rest]),
    ),
  );
