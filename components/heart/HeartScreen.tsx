import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useApp } from '@/lib/hooks/useApp';

import { Disclaimer } from './Figures';
import { LivePulse } from './LivePulse';
import { SessionList } from './SessionList';

function Actions(): ReactNode {
  const { heart } = useApp();
  const isRunning = useStore(heart.store, ({ session }) => session !== null);
  if (isRunning) return <Button label="Stop" icon={Square} onPress={heart.stop} />;
  return (
    <View className="flex-row gap-2">
      <Button label="Disconnect" variant="outline" className="flex-1" onPress={heart.disconnect} />
      <Button label="Start" icon={Play} className="flex-1" onPress={heart.start} />
    </View>
  );
}

export function HeartScreen(): ReactNode {
  const hasStrap = useStore(useApp().heart.store, ({ strap }) => strap !== null);
  return (
    <Screen
      title="Heart"
      kind="tab"
      scrolls={hasStrap}
      footer={
        <>
          {hasStrap && <Actions />}
          <Disclaimer />
        </>
      }
    >
      {hasStrap ? <LivePulse /> : <SessionList />}
    </Screen>
  );
}
