import { EventType } from 'react-native-notify-kit';

import type { Pocket } from '@/modules/pocket';
import type { Background, PhoneSystem, ScreenState } from '@/types/phone';
import { createForegroundService, STOP_ACTION } from './foregroundService';
import type { OnNotificationEvent } from './notificationEvents';

/** iOS has no service to hold: Bluetooth events and audio keep the app running there. */
export function createBackground(
  system: PhoneSystem,
  { android, ios }: Pocket,
  screen: ScreenState,
  onEvent: OnNotificationEvent,
): Background {
  const service = system.os === 'android' ? createForegroundService(system, screen) : null;
  return {
    worksInPocket: android !== null || ios !== null,
    async hold(notice) {
      await service?.show(notice);
      android?.stayAwake(notice.wakeForMs);
    },
    async release() {
      try {
        await service?.stop();
      } finally {
        android?.allowSleep();
      }
    },
    onStopPressed: (listener) =>
      onEvent(({ type, detail }) => {
        if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP_ACTION) listener();
      }),
    guardScreen: (on) => ios?.guardScreen(on),
  };
}
