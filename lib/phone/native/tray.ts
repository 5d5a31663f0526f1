import notifee, { AlarmType, EventType, TriggerType, type Notification } from 'react-native-notify-kit';

import type { Tray } from '@/lib/phone/tray';
import type { PhoneAlert, PhoneSystem } from '@/types/phone';

import type { OnNotificationEvent } from './notificationEvents';
import { ALERT_CHANNEL, OPEN_ACTION, toNotification } from './notificationParts';

/** The library refuses a time that has passed, and iOS schedules in whole seconds. */
const SHORTEST_DELAY_MS = 2000;

export function createTray(system: PhoneSystem, onEvent: OnNotificationEvent): Tray {
  async function toAlert(alert: PhoneAlert): Promise<Notification> {
    await notifee.createChannel(ALERT_CHANNEL);
    const { id: channelId, importance, vibrationPattern, sound } = ALERT_CHANNEL;
    // Android 7 has no channels, and takes their settings from each notification.
    return toNotification(system, alert, {
      channelId,
      importance,
      vibrationPattern,
      sound,
      showTimestamp: true,
    });
  }

  return {
    display: async (alert) => notifee.displayNotification(await toAlert(alert)),
    schedule: async (alert, delayMs) =>
      notifee.createTriggerNotification(await toAlert(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.ceil(Date.now() + Math.max(delayMs, SHORTEST_DELAY_MS)),
        // Exact up to Android 11. Later versions need a permission for that, and the library goes inexact.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      }),
    cancel: async (id) => notifee.cancelNotification(id),
    cancelAll: async () => notifee.cancelAllNotifications(),
    onPress: (listener) =>
      onEvent(({ type, detail }) => {
        if (type === EventType.PRESS) listener(detail.notification?.data?.route);
      }),
    async launch() {
      const initial = await notifee.getInitialNotification();
      // A real tap names its action. What the library finds in the activity's old launch intent names none.
      return (
        initial && {
          route: initial.notification.data?.route,
          isReplay: initial.pressAction?.id !== OPEN_ACTION,
        }
      );
    },
  };
}
