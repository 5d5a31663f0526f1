import { AccessibilityInfo } from 'react-native';

import { createSound } from '@/lib/phone/sound';
import { loadPocket } from '@/modules/pocket';
import type { Phone } from '@/types/phone';
import { createBackground } from './background';
import { createExports } from './exports';
import { createNetwork } from './network';
import { watchNotificationEvents } from './notificationEvents';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createScreenState } from './screen';
import { readSystem } from './system';
import { createTimeSource } from './time';
import { createVibrator } from './vibrator';

/** Call once, from the entry file: Android can start the handlers registered here without opening a screen. */
export function createNativePhone(): Phone {
  const system = readSystem();
  const pocket = loadPocket();
  const screen = createScreenState();
  const onNotificationEvent = watchNotificationEvents();

  // Runs at every launch, which also retries a failure.
  pocket.ios?.excludeDatabasesFromBackup().catch(() => undefined);

  return {
    system,
    screen,
    time: createTimeSource(pocket),
    permissions: createPermissions(system, pocket),
    notifications: createNotifications(system, onNotificationEvent),
    background: createBackground(system, pocket, screen, onNotificationEvent),
    sound: createSound(),
    vibrator: createVibrator(system, pocket, screen),
    network: createNetwork(),
    exports: createExports(),
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  };
}
