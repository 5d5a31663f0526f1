import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Radar from 'lucide-react-native/icons/radar';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DeafnessNotice } from '@/components/access/DeafnessNotice';
import { DeadEnd } from '@/components/layout/DeadEnd';
import { Screen } from '@/components/layout/Screen';
import { goHome } from '@/components/layout/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSavedDevice } from '@/lib/hooks/useSavedDevice';
import { ROUTES } from '@/lib/routes';
import { detectedResult, expiredResult } from '@/lib/wording/watch';
import { formatCountdown } from '@/utils/time';

import { Caveats } from './Caveats';

export function WatchScreen(): ReactNode {
  const { watch } = useApp();
  const { job, remainingMs, deafness, lookAlikeIds } = useStore(watch.store);
  const device = useSavedDevice('id', job?.savedDeviceId);
  if (!job || !device || job.state === 'cancelled') {
    return (
      <DeadEnd
        screen="Notify me"
        title="No watch is running"
        text="Choose “Notify me” on a saved device to start one."
      />
    );
  }

  function leave(): void {
    goHome();
    watch.cancel();
    watch.dismiss();
  }

  if (job.state === 'running') {
    return (
      <Screen
        title="Notify me"
        footer={<Button label="Cancel the watch" variant="outline" onPress={leave} />}
      >
        <DeafnessNotice reason={deafness} />
        <Caveats device={device} />
        <EmptyState
          icon={Bell}
          title={`Watching for ${device.nickname}`}
          text="Carry the phone about. It vibrates as soon as the device is on and in range."
        >
          <Text role="timer" variant="display" style={STEADY_DIGITS} className="text-center text-6xl">
            {formatCountdown(remainingMs)}
          </Text>
        </EmptyState>
      </Screen>
    );
  }

  const isDetected = job.state === 'detected';
  const isLookAlike = lookAlikeIds.length > 0;
  const { title, body } = isDetected
    ? detectedResult(device.nickname, isLookAlike)
    : expiredResult(device.nickname, job);
  return (
    <Screen title="Notify me">
      <EmptyState icon={isDetected ? BellRing : TimerOff} title={title} text={body}>
        {isDetected ? (
          <Button
            label="Open the radar"
            icon={Radar}
            onPress={() => router.replace(ROUTES.radarFor(device.id))}
          />
        ) : (
          <Button
            label="Open the Checklist"
            icon={ListChecks}
            onPress={() => router.navigate(ROUTES.checklistFor(device.id))}
          />
        )}
        {isLookAlike && (
          <Button
            label="Not mine: keep watching"
            variant="outline"
            onPress={() => watch.keepWatching(device)}
          />
        )}
        <Button label="Done" variant="outline" onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
