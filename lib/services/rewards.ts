import { type StoreApi, createStore } from 'zustand/vanilla';

import type { AdsClient, RewardedVideo } from '@/lib/phone/ads';
import type { Cancel } from '@/types/common';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import type { Core } from './core';

const REWARD_MS = { adFreeUntil: 10 * MINUTE_MS, toolsUnlockedUntil: 24 * HOUR_MS };
export type Reward = keyof typeof REWARD_MS;

interface RewardsState {
  online: boolean;
  adFree: boolean;
  toolsUnlocked: boolean;
  /** Null while no ad is to be shown. */
  banner: string | null;
  video: { endsAt: number } | null;
}

export interface RewardsService {
  store: StoreApi<RewardsState>;
  watchVideo(reward: Reward): Promise<void>;
  /** Grants nothing. */
  closeVideo(): void;
}

export function createRewardsService({ clock, phone, settings }: Core, ads: AdsClient): RewardsService {
  const store = createStore<RewardsState>(() => ({
    online: false,
    adFree: false,
    toolsUnlocked: false,
    banner: null,
    video: null,
  }));
  let playing: RewardedVideo | null = null;
  let cancelExpiry: Cancel | undefined;

  const leftMs = (reward: Reward): number => (settings.store.getState()[reward] ?? 0) - clock.wall();

  function review(): void {
    const adFree = leftMs('adFreeUntil') > 0;
    const banner = store.getState().online && !adFree ? ads.showBanner().text : null;
    store.setState({ adFree, banner, toolsUnlocked: leftMs('toolsUnlockedUntil') > 0 });
    cancelExpiry?.();
    const pending = [leftMs('adFreeUntil'), leftMs('toolsUnlockedUntil')].filter((ms) => ms > 0);
    if (pending.length > 0) cancelExpiry = clock.after(Math.min(...pending), review);
  }

  const grant = (reward: Reward): Promise<boolean> =>
    settings.change({ [reward]: clock.wall() + REWARD_MS[reward] });

  // A clock that was set back between launches must not stretch a reward.
  for (const reward of ['adFreeUntil', 'toolsUnlockedUntil'] as const) {
    if (leftMs(reward) > REWARD_MS[reward]) void grant(reward);
  }
  settings.store.subscribe(review);
  phone.network.onChange((online) => {
    store.setState({ online });
    review();
  });
  phone.screen.onChange((visible) => (visible ? review() : playing?.close()));
  review();

  return {
    store,
    async watchVideo(reward) {
      if (playing || !store.getState().online) return;
      playing = ads.showRewarded();
      store.setState({ video: { endsAt: clock.now() + playing.lengthMs } });
      const watched = await playing.finished;
      playing = null;
      store.setState({ video: null });
      if (watched) await grant(reward);
    },
    closeVideo: () => playing?.close(),
  };
}
