import { PROFILES } from '@/lib/simulator/profiles';
import { createSimulation } from '@/lib/simulator/simulation';

export const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

export const simulate = ({ phone = 'android14', seed = 1, ...options } = {}) =>
  createSimulation({ profile: PROFILES[phone], seed, startMs: 0, ...options });

/** What reaches the phone's aerial while this much time passes. */
export function listen({ world, timeline }, durationMs, gadgets = [...world.gadgets]) {
  const packets = [];
  const startMs = timeline.now();
  const stop = world.onTransmission(({ gadget, advert, rssi }) => {
    if (gadgets.includes(gadget))
      packets.push({ atMs: timeline.now() - startMs, address: gadget.address, gadget, advert, rssi });
  });
  timeline.runUntil(startMs + durationMs);
  stop();
  return packets;
}
