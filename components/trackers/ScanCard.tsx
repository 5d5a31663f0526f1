import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BlockerNotice, DeafnessNotice } from '@/components/access/DeafnessNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { TRACKER_SCAN_MS } from '@/lib/services/trackers/service';
import type { TrackersState } from '@/lib/stores/trackers';
import { formatSpan } from '@/utils/time';

const NOTHING_FOUND = 'Nothing tracker-like found';
const HOW_TO =
  'A tag counts as travelling with you after 3 scans over at least 10 minutes. Scan again in about 5 minutes, and move somewhere else first: from one place, a neighbour’s tag looks the same.';

function titleOf({ scan, sightings }: TrackersState): string {
  if (!scan) return 'Check for unknown trackers';
  if (scan.running) return `Scanning: ${formatSpan(TRACKER_SCAN_MS - scan.listenedMs)} left`;
  if (scan.listenedMs < TRACKER_SCAN_MS) return `Stopped after ${formatSpan(scan.listenedMs)} of listening`;
  const heard = new Set(scan.heardIds);
  const count = sightings.filter(({ deviceId, ignored }) => !ignored && heard.has(deviceId)).length;
  return count === 0 ? NOTHING_FOUND : `${count} tracker-like ${count === 1 ? 'device' : 'devices'} nearby`;
}

export function ScanCard(): ReactNode {
  const { trackers, permissions } = useApp();
  const state = useStore(trackers.store);
  const { scan } = state;
  const title = titleOf(state);
  if (scan?.running) {
    return (
      <>
        <DeafnessNotice reason={scan.deafness} />
        <Card title={title}>
          <Progress label="Scan progress" share={scan.listenedMs / TRACKER_SCAN_MS} />
          <Text variant="muted">Keep the app on screen. The scan waits while it is not.</Text>
          <Button label="Stop" variant="outline" onPress={trackers.stopScan} />
        </Card>
      </>
    );
  }
  return (
    <>
      <BlockerNotice />
      <Card title={title}>
        {title === NOTHING_FOUND && (
          <Text variant="small">That does not prove that there is no tracker.</Text>
        )}
        {permissions.system.os === 'ios' && (
          <Text variant="small">This iPhone cannot see AirTags or other Find My tags.</Text>
        )}
        <Text variant="muted">
          {scan
            ? HOW_TO
            : 'Listens for tags that are away from their owner, such as AirTags, Tiles and SmartTags.'}
        </Text>
        <Button label="Scan 60 s" icon={ScanSearch} onPress={trackers.startScan} />
      </Card>
    </>
  );
}
