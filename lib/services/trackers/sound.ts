import type { Core } from '../core';
import { ringDevice } from '../ringing/deviceRinger';

/** Resolves once the tag has taken the command. Rejects with a message fit to show. */
export function playTrackerSound(core: Core, deviceId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    ringDevice(core, deviceId, (ringing) => {
      if (ringing.state === 'ringing') resolve();
      if (ringing.state === 'failed') reject(new Error(ringing.problem));
    });
  });
}
