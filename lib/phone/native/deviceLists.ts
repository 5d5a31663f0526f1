import type { Pocket } from '@/modules/pocket';
import type { DeviceLists } from '@/types/phone';

/** Android throws without the Nearby devices permission. Each list fails alone, as sound needs no permission. */
async function orEmpty<T>(list: Promise<T[]> | undefined): Promise<T[]> {
  return (await list?.catch(() => undefined)) ?? [];
}

export async function readDeviceLists({ android, ios }: Pocket): Promise<DeviceLists> {
  const [bonded, connected, audioOutputs] = await Promise.all([
    orEmpty(android?.bondedDevices()),
    orEmpty(android?.connectedDevices()),
    orEmpty((android ?? ios)?.audioOutputs()),
  ]);
  return { bonded, connected, audioOutputs };
}
