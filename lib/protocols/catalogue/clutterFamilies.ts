import { uint8At } from '../numbers';
import { identified, type Family } from './family';
import { EVIDENCE, UNKNOWN_PRODUCT } from './product';

/** Microsoft's other frames come from accessories of any make, headphones among them. */
const MICROSOFT_DEVICE_FRAME = 0x01;
const MICROSOFT_TYPE_MASK = 0x1f;
const MICROSOFT_TYPES = new Map([
  [1, 'Xbox'],
  [9, 'Windows PC'],
  [15, 'Windows laptop'],
  [16, 'Windows tablet'],
]);

/** Tile is also built into bands and headphones, so any other sign outranks it. */
export const TILE: Family = {
  key: 'tile',
  maker: 'Tile',
  kind: 'other',
  description: 'Tile tag',
  evidence: EVIDENCE.tag,
  services: [0xfeed, 0xfeec, 0xfd84],
};

/** Things that are surely not earbuds, a watch or a band. */
export const CLUTTER_FAMILIES: Family[] = [
  {
    key: 'microsoft',
    companies: [0x0006],
    readCompany: (data, plain) => {
      if (data[0] !== MICROSOFT_DEVICE_FRAME) return UNKNOWN_PRODUCT;
      const type = MICROSOFT_TYPES.get(uint8At(data, 1) & MICROSOFT_TYPE_MASK);
      return identified(plain, 'other', type ?? 'Computer or phone');
    },
  },
  {
    key: 'samsungTv',
    maker: 'Samsung',
    lines: { other: ['[tv]', '[av]'] },
    describeLine: (line) => (line.toUpperCase() === '[TV]' ? 'Samsung TV' : 'Samsung soundbar'),
  },
  {
    key: 'lgTv',
    maker: 'LG',
    kind: 'other',
    description: 'LG TV',
    services: [0xfeb9],
    lines: { other: ['webos tv'] },
    describeLine: () => 'LG TV',
  },
  { key: 'chromecast', maker: 'Google', kind: 'other', description: 'Chromecast', services: [0xfea0] },
  { key: 'hue', maker: 'Philips', kind: 'other', description: 'Philips Hue light', services: [0xfe0f] },
  { key: 'btHome', kind: 'other', description: 'BTHome sensor', services: [0xfcd2] },
  {
    key: 'climateSensor',
    kind: 'other',
    description: 'Climate sensor',
    services: [0x181a],
    // A watch with a thermometer may list the service. Only sensors broadcast readings.
    readService: (data, plain) => (data.length > 0 ? plain : UNKNOWN_PRODUCT),
  },
  { key: 'ruuvi', maker: 'Ruuvi', kind: 'other', description: 'Ruuvi sensor', companies: [0x0499] },
  { key: 'govee', maker: 'Govee', kind: 'other', description: 'Govee sensor', companies: [0xec88] },
  TILE,
  { key: 'iTag', lines: { other: ['itag'] }, describeLine: () => 'iTag' },
];
