import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Problem } from '@/components/ui/Notice';
import { useApp } from '@/lib/hooks/useApp';
import { useSubmit } from '@/lib/hooks/useSubmit';
import { checkNickname } from '@/lib/inputRules';
import { KIND_LABELS } from '@/lib/wording/devices';
import { DEVICE_KINDS, type Fingerprint } from '@/types/records';

import { Sheet } from './Sheet';

interface Props {
  device: Fingerprint;
  onSaved?(savedDeviceId: string): void;
  onClose(): void;
  /** Further actions, below Save. */
  children?: ReactNode;
}

/** Saves a device, or edits it if it is saved already. */
export function SaveDeviceSheet({ device, onSaved, onClose, children }: Props): ReactNode {
  const { saved } = useApp();
  const [initial] = useState(() => saved.suggestFor(device));
  const [nickname, setNickname] = useState(initial.nickname);
  const [kind, setKind] = useState(initial.kind);
  const [hasTried, setHasTried] = useState(false);
  const { isBusy, problem, submit } = useSubmit('The device was not saved.');
  const checked = checkNickname(nickname);

  function save(): void {
    setHasTried(true);
    if (!checked.ok) return;
    submit(async () => {
      const id = await saved.save(device, checked.value, kind);
      onClose();
      onSaved?.(id);
    });
  }

  return (
    <Sheet
      title={initial.isSaved ? 'Edit device' : 'Save device'}
      hasUnsavedInput={nickname !== initial.nickname}
      onClose={onClose}
    >
      <Field
        label="Nickname"
        defaultValue={initial.nickname}
        onChangeText={setNickname}
        onSubmitEditing={save}
        selectTextOnFocus
        returnKeyType="done"
        problem={hasTried && !checked.ok ? checked.problem : null}
      />
      <Choices label="Kind" options={DEVICE_KINDS} labels={KIND_LABELS} value={kind} onChange={setKind} />
      <Problem text={problem} />
      <Button label="Save" icon={Bookmark} disabled={isBusy} onPress={save} />
      {children}
    </Sheet>
  );
}
