import notifee, {
  AndroidForegroundServiceType as ServiceType,
  type Notification,
} from 'react-native-notify-kit';

import { scanNeedsLocation } from '@/lib/phone/system';
import type { BackgroundNotice, PhoneSystem, ScreenState } from '@/types/phone';
import { failingAs } from './failingAs';
import { RUNNING_CHANNEL, toNotification } from './notificationParts';
import { mayScan } from './permissions';

export const STOP_ACTION = 'stop';
/** The library ignores a second service notification under another id. */
const NOTICE_ID = 'running';
/** A stop is only queued when its promise resolves, and Android kills an app whose start it overtakes. */
const STOP_SETTLE_MS = 500;
const ANDROID_14 = 34;
const START_FAILED = 'Android would not let the app work in the background, so keep the screen on.';
const STOP_FAILED = 'Android would not stop the background work. Close the app to end it.';

export interface ForegroundService {
  show(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
}

function toServiceNotification(system: PhoneSystem, notice: BackgroundNotice): Notification {
  const { title, body, route, countdownMs } = notice;
  return toNotification(
    system,
    { id: NOTICE_ID, title, body, route },
    {
      channelId: RUNNING_CHANNEL.id,
      importance: RUNNING_CHANNEL.importance,
      asForegroundService: true,
      foregroundServiceTypes: [
        ServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
        ServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        // Where scanning counts as location, a service without this type is given no results.
        ...(scanNeedsLocation(system) ? [ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION] : []),
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [{ title: 'Stop', pressAction: { id: STOP_ACTION } }],
      ...(countdownMs !== null && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: Math.round(Date.now() + countdownMs),
      }),
    },
  );
}

export function createForegroundService(system: PhoneSystem, screen: ScreenState): ForegroundService {
  let wanted = false;
  let settled = Promise.resolve();
  /** Android keeps a JavaScript task alive for each runner until its promise resolves. */
  const runnerEnds = new Set<() => void>();

  function stopService(): Promise<void> {
    wanted = false;
    runnerEnds.forEach((end) => end());
    runnerEnds.clear();
    settled = new Promise((resolve) => setTimeout(resolve, STOP_SETTLE_MS));
    return notifee.stopForegroundService();
  }

  /** On Android 14+ these fail inside the service, where nothing can catch them and the app crashes. */
  async function checkMayStart(): Promise<void> {
    if (system.apiLevel < ANDROID_14) return;
    if (!(await mayScan(system))) throw new Error('The service needs the scanning permissions.');
    if (scanNeedsLocation(system) && !screen.isVisible())
      throw new Error('The service must start on screen.');
  }

  async function show(notice: BackgroundNotice): Promise<void> {
    const wasRunning = wanted;
    wanted = true;
    try {
      if (!wasRunning) {
        await settled;
        await notifee.createChannel(RUNNING_CHANNEL);
        await checkMayStart();
      }
      await notifee.displayNotification(toServiceNotification(system, notice));
    } catch (error) {
      wanted = wasRunning;
      throw error;
    }
  }

  // The runner starts some time after the service does, when the hold may already be over.
  notifee.registerForegroundService(() =>
    wanted ? new Promise((end) => runnerEnds.add(end)) : stopService().catch(() => undefined),
  );

  return {
    show: (notice) => failingAs(START_FAILED, () => show(notice)),
    async stop() {
      if (wanted) await failingAs(STOP_FAILED, stopService);
    },
  };
}
