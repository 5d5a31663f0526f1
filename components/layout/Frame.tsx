import type { ReactNode } from 'react';

/** A phone is its own frame. The browser's twin draws one, with the simulator's panel beside it. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
