import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import { TRAIL_SECONDS } from '@/lib/stores/search';

import { useHeat } from './useHeat';

const BOX = { width: 180, height: 28, margin: 3 };
/** The trail scales to its own range, but never so far that mere noise looks like a climb. */
const MIN_RANGE_DB = 20;

function pathOf(trail: (number | null)[]): string {
  const heard = trail.filter((value) => value !== null);
  const [low, high] = [Math.min(...heard), Math.max(...heard)];
  const pxPerDb = (BOX.height - 2 * BOX.margin) / Math.max(MIN_RANGE_DB, high - low);
  const step = (BOX.width - 2 * BOX.margin) / (TRAIL_SECONDS - 1);
  return trail
    .map((value, index) => {
      if (value === null) return '';
      const x = BOX.width - BOX.margin - (trail.length - 1 - index) * step;
      const y = BOX.height / 2 - (value - (low + high) / 2) * pxPerDb;
      const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
      return typeof trail[index - 1] === 'number' ? `L${point}` : `M${point}h0.1`;
    })
    .join('');
}

export function Trail({ isLost }: { isLost: boolean }): ReactNode {
  const { search } = useApp();
  const { color } = useHeat();
  const trail = useSearch((state) => state.trail);
  const isLive = useSearch(({ signal }) => signal.state === 'live');
  const caption = isLost ? 'Before it was lost' : 'Last minute';
  return (
    <View className="flex-row items-center border-t border-border pt-1">
      <View className="flex-1">
        <Text variant="muted" className="text-xs">
          {caption}
        </Text>
        <View role="img" aria-label={`Signal chart: ${caption}`} className="h-7">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BOX.width} ${BOX.height}`}
            preserveAspectRatio="none"
          >
            <Path
              d={pathOf(trail)}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      {isLive && (
        <IconButton
          label="Reset the best mark"
          icon={RotateCcw}
          color="muted-foreground"
          onPress={search.resetBest}
        />
      )}
    </View>
  );
}
