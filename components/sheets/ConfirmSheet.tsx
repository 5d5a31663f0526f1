import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/lib/hooks/useSubmit';

import { BottomSheet } from './BottomSheet';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before something is deleted, and cannot be left until the deleting has ended. */
export function ConfirmSheet({ title, text, confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const { isBusy, problem, submit } = useSubmit('Deleting did not finish.');
  return (
    <BottomSheet title={title} isLocked={isBusy} onClose={onClose}>
      <Text>{text}</Text>
      <Problem text={problem} />
      <Button
        label={isBusy ? 'Deleting…' : confirmLabel}
        variant="danger"
        disabled={isBusy}
        onPress={() => submit(() => onConfirm().then(onClose))}
      />
      <Button label="Cancel" variant="outline" disabled={isBusy} onPress={onClose} />
    </BottomSheet>
  );
}
