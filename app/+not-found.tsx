import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/layout/DeadEnd';

export default function NotFound(): ReactNode {
  return (
    <DeadEnd
      screen="Bluetooth Finder"
      title="That link leads nowhere"
      text="Your devices are on the Find tab."
    />
  );
}
