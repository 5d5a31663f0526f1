import type { BleClient } from '@/types/ble';
import { createFakeBlePlx } from './fakeBlePlx';

/** The real adapter and a fresh copy of ble-plx's own JavaScript, over the fake native module. */
export function createPlxHarness(os: 'android' | 'ios', apiLevel = os === 'android' ? 34 : 0) {
  const fake = createFakeBlePlx(os);
  jest.resetModules();
  jest.doMock('react-native', () => fake.reactNative);
  const { createPlxClient } = jest.requireActual('@/lib/ble/plx/client');
  const client: BleClient = createPlxClient({ os, apiLevel, beaconBuild: false });
  return { ...fake, client };
}
