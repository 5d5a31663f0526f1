import Radar from 'lucide-react-native/icons/radar';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { DeafnessNotice } from '@/components/access/DeafnessNotice';
import { SearchBar } from '@/components/layout/JobBars';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { NotifyMeButton } from '@/components/watch/NotifyMeButton';
import { useApp } from '@/lib/hooks/useApp';
import { useParam } from '@/lib/hooks/useParam';
import { useSavedDevice } from '@/lib/hooks/useSavedDevice';
import { checklistFor } from '@/lib/wording/checklist';
import { FINDING_RULE } from '@/lib/wording/signal';
import { expiredResult } from '@/lib/wording/watch';
import type { SavedDevice } from '@/types/records';

import { Step } from './Step';

function WatchOutcome({ device }: { device: SavedDevice }): ReactNode {
  const { job, reach } = useStore(useApp().watch.store);
  if (job?.state !== 'expired' || job.savedDeviceId !== device.id) return null;
  const { title, body } = expiredResult(device.nickname, job, reach);
  return <Notice icon={Radar} title={title} text={body} />;
}

export function ChecklistScreen(): ReactNode {
  const { permissions, search, saved } = useApp();
  const { blocker } = useStore(permissions.store);
  const watched = useSavedDevice(useParam('saved'));
  // As the search stood when the screen opened, so that the steps keep their places.
  const [{ active, signal }] = useState(search.store.getState);
  const device = watched ?? active?.target;
  const steps = checklistFor({
    blocker,
    needsLocation: permissions.system.needsLocation,
    cause: !watched && signal.state === 'silent' ? signal.cause : null,
    kind: device ? saved.suggestFor(device).kind : null,
  });
  return (
    <Screen
      title="Checklist"
      footer={
        <>
          <SearchBar />
          {device && <NotifyMeButton device={device} label="Notify me when it shows up" />}
        </>
      }
    >
      <DeafnessNotice reason={blocker} />
      {watched && <WatchOutcome device={watched} />}
      <Text variant="muted">{FINDING_RULE}</Text>
      {steps.map((step, index) => (
        <Step key={step.id} step={step} isLikeliest={index === 0} />
      ))}
      {!device && (
        <Text variant="muted">Once a device is saved, the app can also notify you when it shows up.</Text>
      )}
    </Screen>
  );
}
