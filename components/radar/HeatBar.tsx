import { type ReactNode, memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';
import { useTheme } from '@/lib/theme/colors';

const RAMP = ['ramp-0', 'ramp-1', 'ramp-2', 'ramp-3'] as const;
const SEGMENTS = 20;
const GLIDE = { duration: 180, easing: Easing.out(Easing.quad) };

const Ramp = memo(function Ramp(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="heat" x1="0" y1="1" x2="0" y2="0">
          {RAMP.map((name, index) => (
            <Stop key={name} offset={index / (RAMP.length - 1)} stopColor={colors[name]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#heat)" />
    </Svg>
  );
});

const SegmentGaps = memo(function SegmentGaps(): ReactNode {
  return (
    <View className="absolute inset-0 justify-evenly">
      {Array.from({ length: SEGMENTS - 1 }, (_, index) => (
        <View key={index} className="h-0.5 bg-card" />
      ))}
    </View>
  );
});

function BestMark(): ReactNode {
  const best = useSearch(({ bestBar }) => (bestBar === null ? null : Math.round(bestBar)));
  if (best === null) return null;
  return (
    <View className="absolute -left-1 -right-1 h-0 justify-center" style={{ bottom: `${best}%` }}>
      <View className="h-1 rounded-full bg-foreground" />
      <View className="absolute self-center rounded-full bg-foreground px-2">
        <Text variant="label" allowFontScaling={false} className="text-xs text-background">
          Best
        </Text>
      </View>
    </View>
  );
}

/** The ramp is drawn whole, under a cover that draws back as the signal rises. */
export function HeatBar({ bar }: { bar: number }): ReactNode {
  const { colors } = useTheme();
  const covered = useSharedValue(1);
  useEffect(() => covered.set(withTiming(1 - bar / 100, GLIDE)), [bar, covered]);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: covered.get() }] }));
  return (
    <View
      role="progressbar"
      accessible
      aria-label="Signal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={bar}
      className="flex-1"
    >
      <View className="flex-1 overflow-hidden rounded-lg">
        <Ramp />
        <Animated.View
          testID="bar-cover"
          style={[styles.cover, { backgroundColor: colors.muted }, coverStyle]}
        />
        <SegmentGaps />
      </View>
      <BestMark />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, transformOrigin: 'top' } });
