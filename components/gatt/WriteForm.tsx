import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { toSpacedHex } from '@/lib/protocols/bytes';
import { type ValueFormat, maxWriteBytes, parseValue } from '@/lib/protocols/values';
import type { GattCharacteristic } from '@/types/ble';

const KINDS = [
  ['write', 'Write', 'Written'],
  ['writeWithoutResponse', 'Write without response', 'Sent, unconfirmed'],
] as const;

export function WriteForm({
  characteristic,
  format,
}: {
  characteristic: GattCharacteristic;
  format: ValueFormat;
}): ReactNode {
  const { inspector } = useApp();
  const mtu = useStore(inspector.store, (state) => state.mtu);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<{ problem?: string; done?: string }>({});
  const kinds = KINDS.filter(([kind]) => characteristic.properties.includes(kind));
  if (kinds.length === 0) return null;

  async function send([kind, , done]: (typeof KINDS)[number]): Promise<void> {
    const parsed = parseValue(typed, format, maxWriteBytes(mtu));
    setOutcome(parsed.ok ? {} : { problem: parsed.problem });
    if (parsed.ok && (await inspector.write(characteristic, parsed.value, kind))) {
      setOutcome({ done: `${done}: ${toSpacedHex(parsed.value)}` });
    }
  }

  return (
    <>
      <Field
        label={`Value to write, as ${format}`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        className="font-code"
        problem={outcome.problem}
      />
      {kinds.map((kind) => (
        <Button key={kind[0]} label={kind[1]} variant="outline" size="small" onPress={() => send(kind)} />
      ))}
      {outcome.done !== undefined && (
        <Text role="status" variant="small" className="text-success">
          {outcome.done}
        </Text>
      )}
    </>
  );
}
