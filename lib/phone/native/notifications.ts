import notifee, { AlarmType, TriggerType, type Notification } from 'react-native-notify-kit';

import type { Note, Notifications, PhoneSystem } from '@/types/phone';
import { createQueue } from '@/utils/queue';
import { failingAs } from './failingAs';
import type { OnNotificationEvent } from './notificationEvents';
import { ALERT_CHANNEL, toNotification } from './notificationParts';
import { createTaps } from './taps';

/** The library refuses a time that has passed, and iOS schedules in whole seconds. */
const SHORTEST_DELAY_MS = 2000;
const SHOW_FAILED = 'Could not show a notification. Check that notifications are allowed in Settings.';
const CANCEL_FAILED = 'Could not remove a notification.';

export function createNotifications(system: PhoneSystem, onEvent: OnNotificationEvent): Notifications {
  /** The library works on a pool of threads, where a cancel could overtake the note that it is meant for. */
  const inTurn = createQueue();

  function change(failure: string, work: () => Promise<unknown>): Promise<void> {
    return failingAs(failure, () => inTurn(work));
  }

  /** Removing the earlier note, shown or scheduled, also makes the new one sound afresh. */
  async function makeWayFor(note: Note): Promise<Notification> {
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.cancelNotification(note.id);
    const { id: channelId, importance, vibrationPattern, sound } = ALERT_CHANNEL;
    // Android 7 has no channels, and takes their settings from each notification.
    return toNotification(system, note, {
      channelId,
      importance,
      vibrationPattern,
      sound,
      showTimestamp: true,
    });
  }

  return {
    show: (note) => change(SHOW_FAILED, async () => notifee.displayNotification(await makeWayFor(note))),
    schedule(note, delayMs) {
      const dueMs = Date.now() + delayMs;
      return change(SHOW_FAILED, async () =>
        notifee.createTriggerNotification(await makeWayFor(note), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.ceil(Math.max(dueMs, Date.now() + SHORTEST_DELAY_MS)),
          // Exact up to Android 11. Later versions need a permission for that, and the library goes inexact.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        }),
      );
    },
    cancel: (id) => change(CANCEL_FAILED, () => notifee.cancelNotification(id)),
    cancelAll: () => change(CANCEL_FAILED, () => notifee.cancelAllNotifications()),
    onTap: createTaps(onEvent),
  };
}
