import { router } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import EarOff from 'lucide-react-native/icons/ear-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeafnessFix } from '@/components/access/DeafnessNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';
import { ROUTES } from '@/lib/routes';
import { DEAFNESS, explainCause } from '@/lib/wording/signal';

/** Takes the meter's place while there is no reading, and says why there is none. */
export function SilenceCard(): ReactNode {
  const signal = useSearch((state) => state.signal);
  const now = useSearch((state) => state.now);
  const product = useSearch((state) => state.product);
  if (signal.state !== 'deaf' && signal.state !== 'silent') return null;
  const isDeaf = signal.state === 'deaf';
  const { title, why, nextStep } = isDeaf ? DEAFNESS[signal.reason] : explainCause(signal, now, product);
  return (
    <Card className="grow justify-center">
      <View className="flex-row items-center gap-2">
        <Icon of={isDeaf ? BluetoothOff : EarOff} color="warning" size={26} />
        <Text role="heading" variant="display" className="flex-1 text-2xl">
          {title}
        </Text>
      </View>
      <Text className="text-muted-foreground">{why}</Text>
      <Text variant="strong">{nextStep}</Text>
      {isDeaf ? (
        <DeafnessFix reason={signal.reason} />
      ) : (
        <Button
          label="Open the Checklist"
          icon={ListChecks}
          variant="outline"
          onPress={() => router.navigate(ROUTES.checklist)}
        />
      )}
    </Card>
  );
}
