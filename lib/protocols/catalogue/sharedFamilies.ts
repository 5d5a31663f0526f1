import { EDDYSTONE_FRAME, EDDYSTONE_UUID } from '../eddystone';
import { FAST_PAIR_UUID, parseFastPair } from '../fastPair';
import { SERVICE } from '../gatt';
import { identified, type Family } from './family';
import { EVIDENCE, knownBattery, UNKNOWN_PRODUCT } from './product';

/** Services that many makers use. */
export const SHARED_FAMILIES: Family[] = [
  {
    key: 'fastPair',
    description: 'Fast Pair device',
    services: [FAST_PAIR_UUID],
    alsoSentBy: ['earbuds'],
    readService: (data, plain) => {
      const battery = parseFastPair(data)?.battery;
      if (!battery) return plain;
      return { ...identified(plain, 'earbuds', 'Fast Pair earbuds'), battery: knownBattery(battery) };
    },
  },
  {
    key: 'findHub',
    description: 'Find Hub device',
    // Below Fast Pair, so that earbuds which send both stay in one family.
    evidence: EVIDENCE.findHub,
    services: [EDDYSTONE_UUID],
    alsoSentBy: ['earbuds', 'other'],
    // Neither frame gives a kind: earbuds that have lain somewhere for hours may send the separated one.
    readService: ([frame], plain) =>
      frame === EDDYSTONE_FRAME.findHub || frame === EDDYSTONE_FRAME.findHubSeparated
        ? plain
        : UNKNOWN_PRODUCT,
  },
  { key: 'android', description: 'Android device', services: [0xfcf1], alsoSentBy: ['watch'] },
  { key: 'hearingAid', kind: 'earbuds', description: 'Hearing aid', services: [0xfdf0, 0x1854] },
  {
    key: 'heartRate',
    kind: 'band',
    description: 'Heart rate strap',
    evidence: EVIDENCE.heartRate,
    services: [SERVICE.heartRate],
    alsoSentBy: ['watch', 'band'],
  },
];
