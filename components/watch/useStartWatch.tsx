import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { ROUTES } from '@/lib/routes';
import type { WatchWarning } from '@/lib/services/watch/service';
import type { WatchTarget } from '@/lib/services/watch/target';

import { Caveats } from './Caveats';

/** `request` starts a watch and opens its screen. `sheet` is for rendering: it first explains what stands in the way. */
export function useStartWatch(): { request(target: WatchTarget): Promise<void>; sheet: ReactNode } {
  const { watch } = useApp();
  const [asking, setAsking] = useState<(WatchWarning & { target: WatchTarget }) | null>(null);

  async function request(target: WatchTarget): Promise<void> {
    const warning = await watch.request(target);
    if (warning) setAsking({ ...warning, target });
    else router.navigate(ROUTES.watch);
  }

  function startAnyway(target: WatchTarget): void {
    setAsking(null);
    watch.start(target);
    router.navigate(ROUTES.watch);
  }

  const sheet = asking && (
    <BottomSheet title="Before listening starts" onClose={() => setAsking(null)}>
      {asking.replaces !== null && (
        <Text>{`The phone listens for one thing at a time, so it will stop listening for ${asking.replaces}.`}</Text>
      )}
      <Caveats reach={asking.reach} />
      <Button label="Start listening" icon={Bell} onPress={() => startAnyway(asking.target)} />
    </BottomSheet>
  );
  return { request, sheet };
}
