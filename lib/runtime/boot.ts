import { type App, type Hardware, startApp } from '@/lib/services/app';
import { type BootState, createBootStore } from '@/lib/stores/boot';
import type { ReadonlyStore } from '@/lib/stores/readonly';
import { messageOf } from '@/utils/errors';

import { createHardware } from './hardware';

const store = createBootStore<App>();
export const bootStore: ReadonlyStore<BootState<App>> = store;

let hardware: Hardware | undefined;

export async function boot(): Promise<void> {
  store.setState({ problem: null });
  try {
    hardware ??= createHardware();
    store.setState({ app: await startApp(hardware) });
  } catch (error) {
    store.setState({ problem: messageOf(error) });
  }
}
