import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApp } from '@/lib/hooks/useApp';
import type { SavedDevice } from '@/types/records';

/** What would keep a watch from reaching the user with the screen off. */
export function Caveats({ device }: { device: SavedDevice }): ReactNode {
  const { permissions, watch, keepAlive } = useApp();
  const { mayNotify } = useStore(permissions.store);
  useStore(keepAlive.store);
  return (
    <>
      {!mayNotify && (
        <Notice
          icon={BellOff}
          title="Notifications are off"
          text="The phone will only vibrate when the device shows up, and you will see the result when you open the app."
        >
          <Button
            label="Open settings"
            variant="outline"
            size="small"
            onPress={permissions.openAppSettings}
          />
        </Notice>
      )}
      {!watch.worksWithScreenOff(device) && (
        <Notice
          icon={Smartphone}
          title="Keep the app open"
          text="This phone can listen for this device only while the app is on screen."
        />
      )}
    </>
  );
}
