import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import { idEnd } from '@/lib/wording/devices';
import { hintFor } from '@/lib/wording/hints';

import { CandidateList } from './CandidateList';

/** Says so when the radar follows something other than the saved address. */
function MatchNote({ deviceId }: { deviceId: string }): ReactNode {
  const { search } = useApp();
  const isByName = useSearch(({ match }) => match.by === 'likeness');
  const hasRivals = useSearch(({ match }) => match.candidates.length > 0);
  const [isChoosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const how = isByName
    ? 'Matched by name and maker, not by address.'
    : `Following ${idEnd(deviceId)}, as you chose.`;
  return (
    <View className="flex-row items-center rounded-lg bg-warning-surface pl-3">
      <Text variant="small" className="flex-1 py-1 text-xs">
        {hasRivals ? 'More than one device looks like yours.' : how}
      </Text>
      {hasRivals ? (
        <Button label="Choose" variant="ghost" size="small" onPress={() => setChoosing(true)} />
      ) : (
        <Button label="Not this one" variant="ghost" size="small" onPress={() => search.ruleOut(deviceId)} />
      )}
      {isChoosing && (
        <Sheet title="Which one is yours?" onClose={close}>
          <Text variant="muted">{`The radar follows ${idEnd(deviceId)}. These have the same name and maker:`}</Text>
          <CandidateList onChosen={close} />
          <Button
            label={`Stay with ${idEnd(deviceId)}`}
            variant="outline"
            onPress={() => {
              search.choose(deviceId);
              close();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

export function Footnote(): ReactNode {
  const { screenMustStayOn } = useStore(useApp().keepAlive.store);
  const hint = useSearch(hintFor);
  const isAboutRinging = useSearch(({ ringing }) => ringing.state !== 'idle');
  const standInId = useSearch(({ match, signal }) =>
    signal.state === 'live' && match.by !== 'address' ? match.deviceId : null,
  );
  return (
    <>
      {standInId !== null && <MatchNote deviceId={standInId} />}
      <View className="min-h-10 justify-center">
        <Text
          variant={isAboutRinging ? 'small' : 'muted'}
          aria-live={isAboutRinging ? 'polite' : 'off'}
          className="text-center"
        >
          {screenMustStayOn && !isAboutRinging
            ? 'Keep the screen on: this phone cannot search with it off.'
            : hint}
        </Text>
      </View>
    </>
  );
}
