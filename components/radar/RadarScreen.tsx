import { useFocusEffect, useNavigation } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { ScrollView } from 'react-native';

import { DeadEnd } from '@/components/layout/DeadEnd';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/components/layout/navigation';
import { Button } from '@/components/ui/Button';
import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useParam } from '@/lib/hooks/useParam';
import { useSavedDevice, useSearchedDevice } from '@/lib/hooks/useSavedDevice';
import { useSearch } from '@/lib/hooks/useSearch';
import type { ActiveSearch } from '@/lib/stores/search';
import { formatTimer } from '@/utils/time';

import { Controls } from './Controls';
import { Footnote } from './Footnote';
import { Meter } from './Meter';
import { SearchResult } from './SearchResult';
import { SilenceCard } from './SilenceCard';
import { WhichDeviceCard } from './WhichDeviceCard';

function Elapsed({ since }: { since: number }): ReactNode {
  const elapsed = useSearch(({ now }) => formatTimer(now - since));
  return (
    <Text role="timer" variant="muted" style={STEADY_DIGITS} className="-mt-1">
      {elapsed}
    </Text>
  );
}

function Reading(): ReactNode {
  const state = useSearch(({ signal }) => signal.state);
  const hasCandidates = useSearch(({ match }) => match.candidates.length > 0);
  if (hasCandidates && (state === 'waiting' || state === 'silent')) return <WhichDeviceCard />;
  return state === 'live' || state === 'waiting' ? <Meter /> : <SilenceCard />;
}

function RunningSearch({ active }: { active: ActiveSearch }): ReactNode {
  const { search } = useApp();
  const saved = useSearchedDevice(active);
  function stop(): void {
    goBack();
    void search.stop();
  }
  return (
    <Screen
      title={saved?.nickname ?? active.name}
      subtitle={<Elapsed since={active.startedAt} />}
      action={<Button label="Stop" variant="ghost" size="small" onPress={stop} />}
      footer={<Controls {...active} />}
      scrolls={false}
    >
      {/* It all fits a small phone, and scrolls only for very large text. */}
      <ScrollView bounces={false} contentContainerClassName="grow gap-1 px-4 pt-3">
        <Reading />
        <Footnote />
      </ScrollView>
    </Screen>
  );
}

export function RadarScreen(): ReactNode {
  const { search, saved } = useApp();
  const requestedId = useParam('saved');
  const isRequestKnown = useSavedDevice(requestedId) !== undefined;
  const navigation = useNavigation<{ setParams(params: { saved: undefined }): void }>();
  const active = useSearch((state) => state.active);
  const ended = useSearch((state) => state.ended);

  // The request is used up at once, so that it starts one search however often the screen is drawn.
  // On a cold start only a focus effect runs late enough for navigation to take the change.
  useFocusEffect(
    useCallback(() => {
      const device = saved.byId(requestedId ?? '');
      if (!device) return;
      search.start(device, device.nickname);
      navigation.setParams({ saved: undefined });
    }, [requestedId, saved, search, navigation]),
  );

  if (requestedId !== undefined) {
    if (isRequestKnown) return null;
    return (
      <DeadEnd
        screen="Radar"
        title="That device is not saved"
        text="It may have been deleted. Pick it again from Find."
      />
    );
  }
  if (active) return <RunningSearch active={active} />;
  if (ended) return <SearchResult ended={ended} />;
  return (
    <DeadEnd
      screen="Radar"
      title="No search is running"
      text="Choose a device on the Find tab to start one."
    />
  );
}
