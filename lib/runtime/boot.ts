import { createStore } from 'zustand/vanilla';

import { type App, type Hardware, startApp } from '@/lib/services/app';
import { messageOf } from '@/utils/errors';

import { createHardware } from './hardware';

/** Both are null while the app is starting. */
export const bootStore = createStore<{ app: App | null; problem: string | null }>(() => ({
  app: null,
  problem: null,
}));

let hardware: Hardware | undefined;

export async function boot(): Promise<void> {
  bootStore.setState({ problem: null });
  try {
    hardware ??= createHardware();
    bootStore.setState({ app: await startApp(hardware) });
  } catch (error) {
    bootStore.setState({ problem: messageOf(error) });
  }
}
