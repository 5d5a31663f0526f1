import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from './useApp';

/** The app's time, renewed at this interval while the screen is in front. */
export function useNow(intervalMs: number): number {
  const { clock } = useApp();
  const [now, setNow] = useState(clock.now);
  useFocusEffect(
    useCallback(() => {
      setNow(clock.now());
      return clock.every(intervalMs, () => setNow(clock.now()));
    }, [clock, intervalMs]),
  );
  return now;
}
