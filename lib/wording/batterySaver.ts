import type { PhoneSystem } from '@/types/phone';

/** Done on the screen that `openBatterySettings` opens. */
const ANDROID_STEP =
  'In the battery settings, show all apps, choose Bluetooth Finder, and pick “Don’t optimise” or “Unrestricted”.';

/** Makers that add a battery saver of their own. Menus move between versions, so the steps name what to look for. */
const MAKERS_STEPS: { makers: string[]; steps: string[] }[] = [
  {
    makers: ['samsung'],
    steps: [
      'In Settings, search for “Background usage limits”, and take Bluetooth Finder off the sleeping apps.',
    ],
  },
  {
    makers: ['xiaomi', 'redmi', 'poco'],
    steps: [
      'In Settings, open Apps, then Bluetooth Finder, and set “Battery saver” to “No restrictions”.',
      'On the same page, turn on “Autostart”.',
    ],
  },
  {
    makers: ['huawei', 'honor'],
    steps: [
      'In Settings, search for “App launch”, set Bluetooth Finder to “Manage manually”, and turn on “Run in background”.',
    ],
  },
  {
    makers: ['oneplus', 'oppo', 'realme'],
    steps: [
      'In Settings, open Apps, then Bluetooth Finder, then its battery usage, and allow background activity.',
      'In the recent apps, lock Bluetooth Finder so that it is not cleared.',
    ],
  },
  {
    makers: ['vivo', 'iqoo'],
    steps: ['In Settings, open Battery, then background power use, and allow it for Bluetooth Finder.'],
  },
];

/** What to change so that the phone leaves the app running. An iPhone has no such setting, and gets no steps. */
export function batterySaverSteps({ os, maker = '' }: PhoneSystem): string[] {
  if (os === 'ios') return [];
  const own = MAKERS_STEPS.find(({ makers }) => makers.includes(maker.trim().toLowerCase()));
  return [ANDROID_STEP, ...(own?.steps ?? [])];
}
