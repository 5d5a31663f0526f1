import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Button } from '@/components/ui/Button';

export function DeleteSessionButton({
  label,
  onDelete,
}: {
  label: string;
  onDelete(): Promise<void>;
}): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={label} icon={Trash} variant="outline" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`${label}?`}
          text="Its readings cannot be brought back."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
