import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { List } from '@/components/ui/List';
import { useApp } from '@/lib/hooks/useApp';
import { useNow } from '@/lib/hooks/useNow';
import { TRACKER_SCAN_MS } from '@/lib/services/trackers/service';
import { isStillNear, isTravellingWithYou } from '@/lib/services/trackers/sightings';
import type { TrackersState } from '@/lib/stores/trackers';
import { SECOND_MS } from '@/utils/time';

import { Advice, Limits } from './Advice';
import { ScanCard } from './ScanCard';
import { SightingCard } from './SightingCard';

/** A tag that a whole scan missed is not still near, however lately it was heard before. */
const idsOfFullScan = ({ scan }: TrackersState): string[] | undefined =>
  scan?.listenedMs === TRACKER_SCAN_MS ? scan.heardIds : undefined;

export function TrackersScreen(): ReactNode {
  const sightings = useStore(useApp().trackers.store, (state) => state.sightings);
  const heardIds = useStore(useApp().trackers.store, idsOfFullScan);
  const now = useNow(10 * SECOND_MS);
  const { travelling, others } = useMemo(() => {
    const first = new Set(sightings.filter((sighting) => isTravellingWithYou(sighting, now)));
    return { travelling: first, others: sightings.filter((sighting) => !first.has(sighting)) };
  }, [sightings, now]);
  const needsAdvice = [...travelling].some(({ ignored }) => !ignored);
  return (
    <Screen title="Trackers" kind="tab" scrolls={false}>
      <List
        data={[...travelling, ...others]}
        keyExtractor={({ deviceId }) => deviceId}
        renderItem={({ item }) => (
          <SightingCard
            sighting={item}
            isTravelling={travelling.has(item)}
            isNear={isStillNear(item, now) && (heardIds?.includes(item.deviceId) ?? true)}
          />
        )}
        ListHeaderComponent={
          <>
            <ScanCard />
            {needsAdvice && <Advice />}
          </>
        }
        ListFooterComponent={
          <>
            {sightings.length > 0 && !needsAdvice && <Advice />}
            <Limits />
          </>
        }
      />
    </Screen>
  );
}
