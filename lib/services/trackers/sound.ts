import { CONNECT_TIMEOUT_MS } from '@/lib/ble/links';
import { findSoundCommand } from '@/lib/protocols/trackerSound';
import type { Connection } from '@/types/ble';
import { SECOND_MS } from '@/utils/time';

import type { Core } from '../core';

/** Long enough for a refusal to come back, and for tags that fall silent on hang-up to be heard. */
const STAY_CONNECTED_MS = 5 * SECOND_MS;

/** Resolves once the tag has taken the command. Rejects with a message fit to show. */
export async function playTrackerSound({ links, clock }: Core, deviceId: string): Promise<void> {
  let hasHungUp = false;
  const link = links.open(deviceId, {
    timeoutMs: CONNECT_TIMEOUT_MS,
    onDisconnect: () => (hasHungUp = true),
  });
  const pause = (): Promise<void> => new Promise((resolve) => clock.after(STAY_CONNECTED_MS, resolve));

  async function command({ services, subscribe, write }: Connection): Promise<void> {
    const sound = findSoundCommand(services);
    if (!sound) throw new Error('This tag does not take a sound command from other people’s phones.');
    const { key, properties } = sound.characteristic;
    let refusal: Error | null = null;
    if (sound.subscribeFirst) {
      const onReply = (reply: Uint8Array): void => {
        if (sound.refusedBy(reply))
          refusal = new Error('The tag refused, as it does while its owner is near.');
      };
      subscribe(key, properties.includes('indicate') ? 'indicate' : 'notify', onReply, () => undefined);
    }
    const writeFailure = await write(key, sound.start, 'write').catch((error: unknown) => error);
    await pause();
    if (writeFailure && !(sound.hangsUpOnSuccess && hasHungUp)) throw writeFailure;
    if (refusal) throw refusal;
  }

  try {
    await command(await link.ready);
  } finally {
    link.close();
  }
}
