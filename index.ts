import 'expo-router/entry';

import { boot } from '@/lib/runtime/boot';

// Started here and not by a screen, since the system also launches the app with no screen at all:
// for a notification's action, or to hand back a Bluetooth connection.
void boot();
