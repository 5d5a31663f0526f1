import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { PhoneSystem } from '@/types/phone';

export function readSystem(): PhoneSystem {
  if (Platform.OS !== 'android') return { os: 'ios', apiLevel: 0, beaconBuild: false };
  return {
    os: 'android',
    apiLevel: Platform.Version,
    maker: Platform.constants.Manufacturer,
    beaconBuild: Constants.expoConfig?.extra?.beaconBuild === true,
  };
}
