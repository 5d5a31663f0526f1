import type { Zone } from '@/lib/radar/reading';

import type { ColorName } from './colors';

/** Each zone's colour, coldest first. */
export const HEAT = {
  Far: 'cold',
  'In the room': 'cool',
  Near: 'warm',
  'Very close': 'hot',
} as const satisfies Record<Zone, ColorName>;
