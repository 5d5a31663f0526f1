import { describeBleContract } from './bleContract';
import { createPlxHarness } from './plxHarness';

describe.each(['android', 'ios'] as const)('ble-plx on %s', (os) => {
  describeBleContract(os, () => createPlxHarness(os));
});
