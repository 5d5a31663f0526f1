import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Radar from 'lucide-react-native/icons/radar';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { InterruptionNotice } from '@/components/access/InterruptionNotice';
import { OutageNotice } from '@/components/access/OutageNotice';
import { DeadEnd } from '@/components/layout/DeadEnd';
import { Screen } from '@/components/layout/Screen';
import { goHome } from '@/components/layout/navigation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { ROUTES } from '@/lib/routes';
import { checklistRouteOf, radarRouteOf } from '@/lib/services/watch/routes';
import { detectedResult, expiredResult, possibleTitle } from '@/lib/wording/watch';
import type { WatchJob } from '@/types/records';
import { formatCountdown } from '@/utils/time';

import { Caveats } from './Caveats';

/** Devices that may be the right one. The Radar of a saved device offers them all, so one card is enough. */
function Possibles({ job }: { job: WatchJob }): ReactNode {
  const { watch } = useApp();
  const possibles = useStore(watch.store, (state) => state.possibles);
  return (job.wanted ? possibles : possibles.slice(0, 1)).map(({ device, name }) => (
    <Card key={device.deviceId} title={possibleTitle(watch.nameOf(job), job, name)} className="border-accent">
      <Text variant="muted">It may be yours, or someone else’s.</Text>
      <Button
        label="Open the radar"
        icon={Radar}
        onPress={() => router.navigate(radarRouteOf(job, device.deviceId))}
      />
    </Card>
  ));
}

export function WatchScreen(): ReactNode {
  const { watch } = useApp();
  const { job, remainingMs, outage, reach } = useStore(watch.store);
  if (!job) {
    return (
      <DeadEnd
        screen="Notify me"
        title="Not listening for anything"
        text="Choose “Notify me” on a saved device to start."
      />
    );
  }
  const name = watch.nameOf(job);

  function leave(): void {
    goHome();
    watch.cancel();
    watch.dismiss();
  }

  if (job.state === 'running') {
    const footer = (
      <>
        <Text role="timer" variant="display" style={STEADY_DIGITS} className="text-center text-5xl">
          {formatCountdown(remainingMs)}
        </Text>
        <Button label="Stop listening" variant="outline" onPress={leave} />
      </>
    );
    return (
      <Screen title="Notify me" footer={footer}>
        <OutageNotice reason={outage} />
        <Possibles job={job} />
        <InterruptionNotice />
        <Caveats reach={reach} />
        <EmptyState
          icon={Bell}
          title={`Listening for ${name}`}
          text={`Carry the phone about. It vibrates as soon as ${job.wanted ? 'a new one' : 'the device'} is on and in range.`}
        />
      </Screen>
    );
  }

  const isDetected = job.state === 'detected';
  const { title, body } = isDetected ? detectedResult(name) : expiredResult(name, job, reach);
  return (
    <Screen title="Notify me">
      <InterruptionNotice />
      <EmptyState icon={isDetected ? BellRing : TimerOff} title={title} text={body}>
        {isDetected ? (
          <Button
            label="Open the radar"
            icon={Radar}
            onPress={() => router.replace(ROUTES.radarFor(job.savedDeviceId ?? ''))}
          />
        ) : (
          <Button
            label="Open the Checklist"
            icon={ListChecks}
            onPress={() => router.navigate(checklistRouteOf(job))}
          />
        )}
        <Button label="Done" variant="outline" onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
