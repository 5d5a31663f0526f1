import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { useSubmit } from '@/lib/hooks/useSubmit';

import { Point } from './Point';

export function PermissionsScreen(): ReactNode {
  const { permissions } = useApp();
  const { isBusy, problem, submit } = useSubmit('Setting up did not finish.');
  return (
    <Screen
      title="Permissions"
      footer={
        <Button
          label="Ask for permissions"
          icon={Check}
          disabled={isBusy}
          onPress={() => submit(permissions.finishOnboarding)}
        />
      }
    >
      <View className="grow justify-center gap-4">
        <Text role="heading" variant="display">
          What the phone will ask you
        </Text>
        <Point
          icon={Bluetooth}
          title="Bluetooth"
          text="To hear nearby devices and connect to them. Nothing works without it."
        />
        {permissions.system.needsLocation && (
          <Point
            icon={MapPinOff}
            title="Location"
            text="This phone asks for it before any app may listen for Bluetooth devices. The app never reads or stores where you are."
          />
        )}
        <Point
          icon={Bell}
          title="Notifications"
          text="To tell you when a device shows up. You can refuse, and still search."
        />
        <Problem text={problem} />
      </View>
    </Screen>
  );
}
