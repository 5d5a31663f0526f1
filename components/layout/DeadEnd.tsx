import Compass from 'lucide-react-native/icons/compass';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { Screen } from './Screen';
import { goHome } from './navigation';

/** Where a stale or mistyped link lands. */
export function DeadEnd({ screen, title, text }: { screen: string; title: string; text: string }): ReactNode {
  return (
    <Screen title={screen} footer={<Button label="Go to Find" icon={Radar} onPress={goHome} />}>
      <EmptyState icon={Compass} title={title} text={text} />
    </Screen>
  );
}
