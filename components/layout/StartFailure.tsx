import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { boot } from '@/lib/runtime/boot';

import { Screen } from './Screen';

export function StartFailure({ problem }: { problem: string }): ReactNode {
  return (
    <Screen
      title="Bluetooth Finder"
      kind="alone"
      footer={<Button label="Try again" icon={RotateCcw} onPress={boot} />}
    >
      <EmptyState icon={DatabaseZap} title="Your data could not be opened" text={problem}>
        <Text variant="muted" className="text-center">
          Nothing has been deleted by this failure. Reinstalling the app starts afresh, without your saved
          devices and sessions.
        </Text>
      </EmptyState>
    </Screen>
  );
}
