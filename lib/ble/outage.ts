/** What stops all Bluetooth work until the user or the system changes it. */
export type Blocker = 'starting' | 'unsupported' | 'unauthorized' | 'bluetoothOff' | 'locationOff';

/** Why the phone is not listening. Silence says nothing about a device while one of these holds. */
export type Outage = Blocker | 'scanFailed' | 'throttled' | 'paused';
