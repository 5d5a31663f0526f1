import { EventType } from 'react-native-notify-kit';

import type { Pocket } from '@/modules/pocket';
import type { Background, PhoneSystem, ScreenState } from '@/types/phone';
import { createForegroundService, STOP_PREFIX } from './foregroundService';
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
      if (service?.isWanted()) android?.stayAwake(notice.wakeForMs);
    },
    async release() {
      const stopping = service?.stop();
      // Before the answer, which may never come.
      android?.allowSleep();
      await stopping;
    },
    onStopPressed: (listener) =>
      onEvent(({ type, detail }) => {
        const action = type === EventType.ACTION_PRESS ? detail.pressAction?.id : undefined;
        if (action?.startsWith(STOP_PREFIX)) listener(action.slice(STOP_PREFIX.length));
      }),
    guardScreen: (on) => ios?.guardScreen(on),
  };
}
