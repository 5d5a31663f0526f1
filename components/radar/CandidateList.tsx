import X from 'lucide-react-native/icons/x';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton } from '@/components/ui/Button';
import { SignalBars, litBars } from '@/components/ui/SignalBars';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import { idEnd } from '@/lib/wording/devices';
import { describeCandidate } from '@/lib/wording/radar';

interface RowProps {
  deviceId: string;
  /** Tells two rows of one model apart for a screen reader. */
  position: number;
  title: string;
  clues: string;
  lit: number;
  isNeighbour: boolean;
  onChosen?(): void;
}

const Row = memo(function Row(props: RowProps): ReactNode {
  const { deviceId, position, title, clues, lit, isNeighbour, onChosen } = props;
  const { search } = useApp();
  return (
    <View className="flex-row items-center gap-2">
      <SignalBars lit={lit} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {clues !== '' && (
          <Text variant="muted" className="text-xs">
            {clues}
          </Text>
        )}
        {isNeighbour && (
          <Text variant="label" className="text-xs text-warning">
            Probably someone else’s
          </Text>
        )}
      </View>
      <View className="flex-row">
        <Button
          label="Try"
          aria-label={`Try ${title}, number ${position}`}
          variant={isNeighbour ? 'outline' : 'primary'}
          size="small"
          onPress={() => {
            search.choose(deviceId);
            onChosen?.();
          }}
        />
        <IconButton
          label={`Not mine: ${title}, number ${position}`}
          icon={X}
          color="muted-foreground"
          onPress={() => search.ruleOut(deviceId)}
        />
      </View>
    </View>
  );
});

/** Devices that may be the target, likeliest first. */
export function CandidateList({ limit, onChosen }: { limit?: number; onChosen?(): void }): ReactNode {
  const isPro = useStore(useApp().settings.store, ({ proMode }) => proMode);
  const candidates = useSearch(({ match }) => match.candidates);
  return candidates.slice(0, limit).map((candidate, index) => {
    const { deviceId, originId, bar, isNeighbour } = candidate;
    const { title, clues } = describeCandidate(candidate);
    return (
      <Row
        key={originId}
        deviceId={deviceId}
        position={index + 1}
        title={title}
        clues={(isPro ? [...clues, idEnd(deviceId)] : clues).join(' · ')}
        lit={litBars(bar)}
        isNeighbour={isNeighbour}
        onChosen={onChosen}
      />
    );
  });
}
