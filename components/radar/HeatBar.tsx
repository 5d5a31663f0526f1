import { type ReactNode, memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { STEADY_DIGITS, Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';
import type { SearchState } from '@/lib/stores/search';
import { useTheme } from '@/lib/theme/colors';

import { useHeat } from './useHeat';

const SEGMENTS = 20;
const GLIDE = { duration: 180, easing: Easing.out(Easing.quad) };

function shownBar({ signal }: SearchState): number | null {
  if (signal.state === 'live') return Math.round(signal.bar);
  return signal.state === 'silent' && signal.last ? Math.round(signal.last.bar) : null;
}

const SegmentGaps = memo(function SegmentGaps(): ReactNode {
  return (
    <View className="absolute inset-0 justify-evenly">
      {Array.from({ length: SEGMENTS - 1 }, (_, index) => (
        <View key={index} className="h-0.5 bg-card" />
      ))}
    </View>
  );
});

const BestMark = memo(function BestMark(): ReactNode {
  const best = useSearch(({ bestBar }) => (bestBar === null ? null : Math.round(bestBar)));
  if (best === null) return null;
  return (
    <View className="absolute -left-1 -right-1 h-0 justify-center" style={{ bottom: `${best}%` }}>
      <View className="h-0.5 rounded-full bg-foreground" />
      <View className="absolute self-center rounded-full bg-foreground px-2">
        <Text variant="label" allowFontScaling={false} className="text-[11px] leading-4 text-background">
          Best
        </Text>
      </View>
    </View>
  );
});

/** The bar is coloured whole, under a cover that draws back as the signal rises. An old reading is grey. */
export function HeatBar({ isOld }: { isOld: boolean }): ReactNode {
  const { colors } = useTheme();
  const { color } = useHeat();
  const bar = useSearch(shownBar);
  const covered = useSharedValue(1);
  useEffect(() => covered.set(withTiming(1 - (bar ?? 0) / 100, GLIDE)), [bar, covered]);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: covered.get() }] }));
  const fill = bar === null ? colors.muted : isOld ? colors.input : color;
  return (
    <View className="w-[68px] gap-3">
      <View aria-hidden className="items-center">
        {isOld && <Text variant="muted">was</Text>}
        <Text variant="display" numberOfLines={1} style={[STEADY_DIGITS, { color }]}>
          {bar ?? '–'}
        </Text>
      </View>
      <View
        role="progressbar"
        accessible
        aria-label={isOld ? 'Last reading' : 'Signal'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={bar ?? 0}
        className="mx-1 flex-1"
      >
        <View className="flex-1 overflow-hidden rounded-lg bg-muted">
          <View className="absolute inset-px rounded-lg" style={{ backgroundColor: fill }} />
          <Animated.View
            testID="bar-cover"
            style={[styles.cover, { backgroundColor: colors.muted }, coverStyle]}
          />
          <SegmentGaps />
        </View>
        <BestMark />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, transformOrigin: 'top' } });
