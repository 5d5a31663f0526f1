import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import { StrapPicker } from './StrapPicker';

export function PausedNotice(): ReactNode {
  const [isPicking, setPicking] = useState(false);
  if (isPicking) return <StrapPicker title="Paused: pick a strap to carry on" />;
  return (
    <Notice title="Paused" text="Recording carries on when the strap is back. If it does not, pick it again.">
      <Button label="Pick the strap again" variant="outline" size="small" onPress={() => setPicking(true)} />
    </Notice>
  );
}
