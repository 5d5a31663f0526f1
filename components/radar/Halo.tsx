import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

/** The share of the halo's width that its core takes. */
export const CORE_SHARE = 0.62;
const RINGS = [1, (1 + CORE_SHARE) / 2];
const RING_OPACITY = 0.08;

const CORES = {
  solid: { fillOpacity: 1, strokeWidth: 0 },
  hollow: { fillOpacity: 0, strokeWidth: 2 },
  tinted: { fillOpacity: RING_OPACITY, strokeWidth: 0 },
};

export type Core = keyof typeof CORES;

/** Soft rings around a core, filling a square parent. */
export function Halo({ color, core }: { color: string; core: Core }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100" style={{ position: 'absolute' }}>
      {RINGS.map((share) => (
        <Circle key={share} r={50 * share} fill={color} fillOpacity={RING_OPACITY} />
      ))}
      <Circle r={50 * CORE_SHARE} fill={color} stroke={color} {...CORES[core]} />
    </Svg>
  );
}
