import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Pocket } from '@/modules/pocket';
import type { Buzz, PhoneSystem, ScreenState, Vibrator } from '@/types/phone';

/** Alternately still and vibrating. A pulse leaves a gap at the fastest pace, one every 150 ms. */
const ANDROID_PATTERNS_MS: Record<Buzz, number[]> = {
  pulse: [0, 70],
  colder: [0, 350],
  alert: [0, 500, 200, 500, 200, 500],
};
/** An iPhone's one background vibration lasts about 400 ms, so faster ones would run together. */
const IOS_BUZZ_GAP_MS = 500;

/** Haptics are crisp in the hand, but faint on Android and off in the background on iOS. */
export function createVibrator({ os }: PhoneSystem, { android }: Pocket, screen: ScreenState): Vibrator {
  let lastIosBuzzMs = -Infinity;

  function tap(kind: Buzz): void {
    const haptic =
      kind === 'colder'
        ? notificationAsync(NotificationFeedbackType.Warning)
        : impactAsync(ImpactFeedbackStyle.Heavy);
    // A phone without haptics has nothing to report.
    haptic.catch(() => undefined);
  }

  function shakeIphone(kind: Buzz): void {
    // Every buzz feels the same, so one for "colder" would pass for a quicker pace.
    if (kind === 'colder') return;
    if (kind === 'pulse' && Math.abs(Date.now() - lastIosBuzzMs) < IOS_BUZZ_GAP_MS) return;
    lastIosBuzzMs = Date.now();
    Vibration.vibrate();
  }

  return {
    buzz(kind) {
      if (kind !== 'alert' && screen.isVisible()) tap(kind);
      else if (os === 'ios') shakeIphone(kind);
      else (android ?? Vibration).vibrate(ANDROID_PATTERNS_MS[kind]);
    },
    stop: () => Vibration.cancel(),
  };
}
