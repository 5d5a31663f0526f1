import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Pill } from '@/components/ui/Pill';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { DESCRIPTOR } from '@/lib/protocols/gatt';
import { attributeName } from '@/lib/protocols/names';
import { shortUuid } from '@/lib/protocols/uuid';
import { VALUE_FORMATS, type ValueFormat } from '@/lib/protocols/values';
import type { TreeCharacteristic, TreeDescriptor } from '@/lib/stores/inspector';
import { withInstance } from '@/lib/wording/gattLog';
import type { GattProperty } from '@/types/ble';

import { Branch } from './Branch';
import { Value } from './Value';
import { WriteForm } from './WriteForm';

const BADGES: Record<GattProperty, string> = {
  read: 'R',
  write: 'W',
  writeWithoutResponse: 'WnR',
  notify: 'N',
  indicate: 'I',
};
const SUBSCRIPTIONS = [
  ['notify', 'Notify'],
  ['indicate', 'Indicate'],
] as const;

function DescriptorRow({
  descriptor,
  disabled,
}: {
  descriptor: TreeDescriptor;
  disabled: boolean;
}): ReactNode {
  const { inspector } = useApp();
  const { path, uuid, instance } = descriptor;
  const name = withInstance(`${attributeName(uuid) ?? 'Descriptor'} (${shortUuid(uuid)})`, instance);
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="muted" className="flex-1">
          {name}
        </Text>
        <Button
          label="Read"
          aria-label={`Read ${name}`}
          variant="ghost"
          size="small"
          disabled={disabled}
          onPress={() => inspector.readDescriptor(descriptor)}
        />
      </View>
      <Value path={path} format={uuid === DESCRIPTOR.userDescription ? 'text' : 'hex'} />
    </View>
  );
}

export function CharacteristicNode({ characteristic }: { characteristic: TreeCharacteristic }): ReactNode {
  const { inspector } = useApp();
  const { path, properties, descriptors } = characteristic;
  const subscription = useStore(inspector.store, ({ subscriptions }) => subscriptions[path]);
  const disabled = useStore(inspector.store, ({ link }) => link !== 'connected');
  const [format, setFormat] = useState<ValueFormat>('hex');
  const badges = properties.map((property) => (
    <Pill key={property} label={BADGES[property]} tone={property === subscription ? 'accent' : 'neutral'} />
  ));
  return (
    <Branch attribute={characteristic} kind="characteristic" badges={badges}>
      <View className="gap-2 pb-3">
        <Choices label="Format (little-endian)" options={VALUE_FORMATS} value={format} onChange={setFormat} />
        {properties.includes('read') && (
          <Button
            label="Read"
            size="small"
            disabled={disabled}
            onPress={() => inspector.read(characteristic)}
          />
        )}
        {SUBSCRIPTIONS.filter(([kind]) => properties.includes(kind)).map(([kind, label]) => (
          <SwitchRow
            key={kind}
            label={label}
            checked={subscription === kind}
            onChange={(on) => inspector.setSubscription(characteristic, on ? kind : undefined)}
          />
        ))}
        <Value path={path} format={format} />
        <WriteForm characteristic={characteristic} format={format} disabled={disabled} />
        {descriptors.map((descriptor) => (
          <DescriptorRow key={descriptor.path} descriptor={descriptor} disabled={disabled} />
        ))}
      </View>
    </Branch>
  );
}
