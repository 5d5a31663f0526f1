import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import brand from '@/assets/brand.json';
import type { PhoneAlert, PhoneSystem } from '@/types/phone';

/** Android fixes a channel's sound and vibration when it is first made, so a change needs a new id. */
export const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Device alerts',
  description: 'When a device that you are waiting for shows up, or time runs out.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibration: true,
  // Alternately still and vibrating. The library refuses a zero.
  vibrationPattern: [1, 500, 200, 500, 200, 500],
} satisfies AndroidChannel;

export const RUNNING_CHANNEL = {
  id: 'running',
  name: 'Work in progress',
  description: 'Shown while a search, Notify me or a heart rate session runs.',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
} satisfies AndroidChannel;

/** The action of a tap on the notification itself. iOS gives it the same id. */
export const OPEN_ACTION = 'default';

/** The resource that app.config.ts has generated from the notification icon. */
const SMALL_ICON = 'ic_radar';

export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

/** On Android the library reads title and body as HTML, and any nearby device chooses its own name. */
export function toNotification(
  { os }: PhoneSystem,
  alert: PhoneAlert,
  android: NotificationAndroid,
): Notification {
  const { id, title, body, route } = alert;
  if (os === 'ios') return { id, title, body, data: { route }, ios: { sound: 'default' } };
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { route },
    android: {
      smallIcon: SMALL_ICON,
      color: brand.violet,
      // Lets a body of several lines be read whole. The library refuses this style with no text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } }),
      pressAction: { id: OPEN_ACTION, launchActivity: 'default' },
      ...android,
    },
  };
}
