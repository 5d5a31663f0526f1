import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSearch } from '@/lib/hooks/useSearch';
import type { ActiveSearch } from '@/lib/stores/search';

const RING_LABELS = {
  idle: 'Ring it',
  failed: 'Ring it',
  connecting: 'Connecting…',
  ringing: 'Stop ringing',
};

interface TileProps {
  role: 'switch' | 'button';
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onPress(): void;
}

function Tile({ role, label, icon, isOn, onPress }: TileProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'switch' ? isOn : undefined}
      onPress={onPress}
      className={`min-h-14 flex-1 items-center justify-center gap-0.5 rounded-lg border py-1 active:opacity-70 ${
        isOn ? 'border-accent/40 bg-accent-surface' : 'border-border bg-card'
      }`}
    >
      <Icon of={icon} color={isOn ? 'accent' : 'muted-foreground'} />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.3}
        className={`text-xs ${isOn ? 'text-accent' : 'text-muted-foreground'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function Controls({ soundOn, vibrationOn }: ActiveSearch): ReactNode {
  const { search } = useApp();
  const ringing = useSearch((state) => state.ringing.state);
  return (
    <>
      <View className="flex-row gap-2">
        <Tile
          role="switch"
          label="Sound"
          icon={soundOn ? Volume2 : VolumeX}
          isOn={soundOn}
          onPress={() => search.setSwitches({ soundOn: !soundOn })}
        />
        <Tile
          role="switch"
          label="Vibration"
          icon={vibrationOn ? Vibrate : VibrateOff}
          isOn={vibrationOn}
          onPress={() => search.setSwitches({ vibrationOn: !vibrationOn })}
        />
        <Tile
          role="button"
          label={RING_LABELS[ringing]}
          icon={BellRing}
          isOn={ringing === 'ringing'}
          onPress={() => (ringing === 'idle' || ringing === 'failed' ? search.ring() : search.stopRinging())}
        />
      </View>
      <Button label="Found it!" icon={Check} size="large" onPress={search.found} />
    </>
  );
}
