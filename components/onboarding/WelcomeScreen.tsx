import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ROUTES } from '@/lib/routes';
import { FINDING_RULE } from '@/lib/wording/signal';

import { HotAndCold } from './HotAndCold';
import { Point } from './Point';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen
      title="Bluetooth Finder"
      kind="alone"
      footer={
        <Button label="Continue" icon={ArrowRight} onPress={() => router.navigate(ROUTES.permissions)} />
      }
    >
      <View className="grow justify-center gap-2">
        <HotAndCold />
        <Text role="heading" variant="display" className="text-2xl">
          Play hot and cold with what you lost
        </Text>
        <Point
          icon={Footprints}
          title="Walk, and follow the signal"
          text="The beeps speed up as you get closer. There is no map or exact distance."
        />
        <Point
          icon={BatteryMedium}
          title="It has to be on and near"
          text={`${FINDING_RULE} A shut case usually silences earbuds.`}
        />
        <Point icon={Lock} title="It all stays on this phone" text="No account, and no use of location." />
      </View>
    </Screen>
  );
}
