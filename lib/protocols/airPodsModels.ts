interface AirPodsModel {
  name: string;
  /** Headphones, and earphones joined by a cable. */
  hasOneBattery?: true;
}

export const AIRPODS_MODELS: ReadonlyMap<number, AirPodsModel> = new Map<number, AirPodsModel>([
  [0x02, { name: 'AirPods 1' }],
  [0x0f, { name: 'AirPods 2' }],
  [0x13, { name: 'AirPods 3' }],
  [0x19, { name: 'AirPods 4' }],
  [0x1b, { name: 'AirPods 4 ANC' }],
  [0x0e, { name: 'AirPods Pro' }],
  [0x14, { name: 'AirPods Pro 2' }],
  [0x24, { name: 'AirPods Pro 2' }],
  [0x27, { name: 'AirPods Pro 3' }],
  [0x0a, { name: 'AirPods Max', hasOneBattery: true }],
  [0x1f, { name: 'AirPods Max', hasOneBattery: true }],
  [0x2d, { name: 'AirPods Max 2', hasOneBattery: true }],
  [0x05, { name: 'Beats X', hasOneBattery: true }],
  [0x10, { name: 'Beats Flex', hasOneBattery: true }],
  [0x06, { name: 'Beats Solo 3', hasOneBattery: true }],
  [0x25, { name: 'Beats Solo 4', hasOneBattery: true }],
  [0x0c, { name: 'Beats Solo Pro', hasOneBattery: true }],
  [0x26, { name: 'Beats Solo Buds' }],
  [0x09, { name: 'Beats Studio 3', hasOneBattery: true }],
  [0x17, { name: 'Beats Studio Pro', hasOneBattery: true }],
  [0x11, { name: 'Beats Studio Buds' }],
  [0x16, { name: 'Beats Studio Buds+' }],
  [0x12, { name: 'Beats Fit Pro' }],
  [0x03, { name: 'Powerbeats 3', hasOneBattery: true }],
  [0x0d, { name: 'Powerbeats 4', hasOneBattery: true }],
  [0x0b, { name: 'Powerbeats Pro' }],
  [0x1d, { name: 'Powerbeats Pro 2' }],
]);

/** In the order of their codes, from zero. */
export const AIRPODS_COLOURS: readonly string[] = [
  'white',
  'black',
  'red',
  'blue',
  'pink',
  'grey',
  'silver',
  'gold',
  'rose gold',
  'space grey',
  'dark blue',
  'light blue',
  'yellow',
];
