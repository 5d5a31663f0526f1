import { Accelerometer } from 'expo-sensors';

import type { Motion } from '@/types/phone';

/** Android 12+ samples every 200 ms, and the library drops a sample that is not later than this interval. */
const SAMPLE_INTERVAL_MS = 180;

/** A phone with no accelerometer sends nothing. */
export function createMotion(): Motion {
  return {
    watch(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) => listener({ x, y, z }));
      return () => subscription.remove();
    },
  };
}
