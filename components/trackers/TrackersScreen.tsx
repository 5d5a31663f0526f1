import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useApp } from '@/lib/hooks/useApp';
import { useNow } from '@/lib/hooks/useNow';
import { type Finding, findingsOf } from '@/lib/services/trackers/findings';
import { SECOND_MS } from '@/utils/time';

import { Advice, AdviceAfterSearch, Limits, RecurrenceNotice } from './Advice';
import { ScanCard } from './ScanCard';
import { SightingCard } from './SightingCard';

const cardOf = (finding: Finding): ReactElement => (
  <SightingCard key={finding.sighting.deviceId} {...finding} />
);

export function TrackersScreen(): ReactNode {
  const { clock, trackers } = useApp();
  const now = useNow(5 * SECOND_MS);
  const findings = findingsOf(useStore(trackers.store), { now, wall: clock.wall() });
  const { travelling, recurrences, recent, old } = findings;
  const [showsOld, setShowsOld] = useState(false);

  const concerns = [
    ...travelling.map(cardOf),
    ...recurrences.map((recurrence) => <RecurrenceNotice key={recurrence.label} {...recurrence} />),
  ];
  const advice = <Advice key="advice" />;
  const rows = concerns.length > 0 ? [...concerns, advice, ...recent.map(cardOf)] : recent.map(cardOf);
  if (concerns.length === 0 && recent.length > 0) rows.push(advice);
  if (old.length > 0) {
    const label = `${showsOld ? 'Hide' : 'Show'} ${old.length} older ${old.length === 1 ? 'tag' : 'tags'}`;
    rows.push(<Button key="fold" label={label} variant="ghost" onPress={() => setShowsOld(!showsOld)} />);
  }

  return (
    <Screen title="Trackers" kind="tab" scrolls={false}>
      <List
        data={showsOld ? rows.concat(old.map(cardOf)) : rows}
        renderItem={({ item }) => item}
        ListHeaderComponent={<ScanCard findings={findings} />}
        ListFooterComponent={<Limits />}
      />
      <AdviceAfterSearch />
    </Screen>
  );
}
