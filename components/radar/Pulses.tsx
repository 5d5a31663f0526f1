import { useFocusEffect } from 'expo-router';
import { type ReactNode, memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useApp } from '@/lib/hooks/useApp';

/** Packets that come closer together share a pulse, so that nothing flashes more than three times a second. */
const MIN_GAP_MS = 400;
/** Two rings take turns, and each is gone before its next. With reduced motion, Reanimated skips to the end. */
const SPREAD = { duration: 2 * MIN_GAP_MS, easing: Easing.out(Easing.quad) };
const START_OPACITY = 0.6;

interface Props {
  color: string;
  /** The share of the dial's width from which a pulse spreads. */
  from: number;
}

function Ring({ color, from, progress }: Props & { progress: SharedValue<number> }): ReactNode {
  const spreading = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - progress.get()),
    transform: [{ scale: from + (1 - from) * progress.get() }],
  }));
  return (
    <Animated.View
      testID="pulse"
      style={[StyleSheet.absoluteFill, styles.ring, { borderColor: color }, spreading]}
    />
  );
}

/** A ring spreads for each packet heard. It listens to the store itself, so a packet redraws nothing here. */
export const Pulses = memo(function Pulses(props: Props): ReactNode {
  const { store } = useApp().search;
  const first = useSharedValue(1);
  const second = useSharedValue(1);
  useFocusEffect(
    useCallback(() => {
      let pulsedAt = -Infinity;
      let next = first;
      return store.subscribe(({ signal }) => {
        if (signal.state !== 'live' || signal.lastHeardAt - pulsedAt < MIN_GAP_MS) return;
        pulsedAt = signal.lastHeardAt;
        next.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, SPREAD)));
        next = next === first ? second : first;
      });
    }, [store, first, second]),
  );
  return (
    <>
      <Ring {...props} progress={first} />
      <Ring {...props} progress={second} />
    </>
  );
});

const styles = StyleSheet.create({ ring: { borderRadius: 999, borderWidth: 3 } });
