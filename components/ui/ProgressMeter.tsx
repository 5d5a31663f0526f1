import * as Primitive from '@rn-primitives/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** `share` is 0–1. */
export function ProgressMeter({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <Primitive.Root aria-label={label} value={percent} className="h-2 overflow-hidden rounded-full bg-muted">
      <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
    </Primitive.Root>
  );
}
