import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Button } from '@/components/ui/Button';
import { useApp } from '@/lib/hooks/useApp';
import type { SavedDevice } from '@/types/records';

export function EditDeviceSheets({ device, onClose }: { device: SavedDevice; onClose(): void }): ReactNode {
  const { saved } = useApp();
  const [isDeleting, setDeleting] = useState(false);
  return isDeleting ? (
    <ConfirmSheet
      title="Delete this device?"
      text={`To save ${device.nickname} again, it will have to be on and in range.`}
      confirmLabel="Delete"
      onConfirm={() => saved.remove(device.id)}
      onClose={onClose}
    />
  ) : (
    <SaveDeviceSheet device={device} onClose={onClose}>
      <Button label="Delete device" icon={Trash} variant="danger" onPress={() => setDeleting(true)} />
    </SaveDeviceSheet>
  );
}
