import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Radar from 'lucide-react-native/icons/radar';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { goHome } from '@/components/layout/navigation';
import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearchedDevice } from '@/lib/hooks/useSavedDevice';
import type { EndedSearch } from '@/lib/stores/search';
import { formatSpan } from '@/utils/time';

/** Its buttons keep clear of where "Found it!" was, so that a double tap does not press one. */
export function SearchResult({ ended }: { ended: EndedSearch }): ReactNode {
  const { search } = useApp();
  const { target, outcome, startedAt, endedAt, timedOut, storeProblem } = ended;
  const saved = useSearchedDevice(ended);
  const [isSaving, setSaving] = useState(false);
  const name = saved?.nickname ?? ended.name;

  if (outcome !== 'found') {
    const text = timedOut
      ? 'A search stops after 30 minutes, to save battery.'
      : 'The phone is no longer listening for it.';
    return (
      <Screen title={name}>
        <EmptyState icon={TimerOff} title="Search stopped" text={text}>
          <Button label="Search again" icon={Radar} onPress={search.startAgain} />
          <Button label="Done" variant="outline" onPress={goHome} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={name}>
      <EmptyState icon={CircleCheck} title="Found!" text={`It took ${formatSpan(endedAt - startedAt)}.`}>
        {storeProblem !== null && (
          <Notice title="This find was not recorded" text={storeProblem}>
            <Button label="Try again" variant="outline" size="small" onPress={search.storeOutcome} />
          </Notice>
        )}
        <Text variant="muted" className="text-center">
          {saved
            ? 'It is on the Find tab, one tap from the next search.'
            : 'Save it, and the next search is one tap.'}
        </Text>
        {!saved && <Button label="Save this device" icon={Bookmark} onPress={() => setSaving(true)} />}
        <Button label="Done" variant={saved ? 'primary' : 'outline'} className="mb-10" onPress={goHome} />
      </EmptyState>
      {isSaving && <SaveDeviceSheet device={target} onClose={() => setSaving(false)} />}
    </Screen>
  );
}
