import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { formatCountdown } from '@/utils/time';

import { BottomSheet } from './BottomSheet';

const TICK_MS = 250;

function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const { clock } = useApp();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.every(TICK_MS, () => setNow(clock.now())), [clock]);
  return (
    <Text role="timer" variant="display" className="rounded-lg bg-muted py-12 text-center">
      {formatCountdown(endsAt - now)}
    </Text>
  );
}

export function RewardVideoSheet(): ReactNode {
  const { rewards } = useApp();
  const video = useStore(rewards.store, (state) => state.video);
  if (!video) return null;
  return (
    <BottomSheet title="Ad" onClose={rewards.closeVideo}>
      <Countdown endsAt={video.endsAt} />
      <Text variant="muted">The reward is yours when the time is up. Closing early gives nothing.</Text>
    </BottomSheet>
  );
}
