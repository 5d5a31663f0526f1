import { type ReactNode, memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Text } from '@/components/ui/Text';
import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import { useApp } from '@/lib/hooks/useApp';
import { explainStructure } from '@/lib/protocols/adStructures';
import type { Advert } from '@/lib/protocols/advertTypes';
import { describeBeacon } from '@/lib/protocols/beaconText';
import { toHex, toSpacedHex } from '@/lib/protocols/bytes';
import { attributeName, companyLabel } from '@/lib/protocols/names';
import { shortUuid } from '@/lib/protocols/uuid';

function FactsCard({
  title,
  facts,
}: {
  title: string;
  facts: { label: string; value: string }[];
}): ReactNode {
  return (
    <Card title={title}>
      {facts.length > 0 ? <Facts facts={facts} /> : <Text variant="muted">None advertised.</Text>}
    </Card>
  );
}

function StructuresCard({ title, advert }: { title: string; advert: Advert }): ReactNode {
  const isRebuilt = useApp().permissions.system.os === 'ios';
  return (
    <Card title={title}>
      {isRebuilt && (
        <Text variant="muted">Rebuilt from its fields, as an iPhone does not give apps the raw bytes.</Text>
      )}
      {advert.structures.map((structure, index) => {
        const { name, explanation } = explainStructure(structure);
        return (
          <View key={index} className="gap-0.5">
            <Text variant="label">{`0x${toHex(Uint8Array.of(structure.type))} ${name}`}</Text>
            <Text variant="code" selectable>
              {toSpacedHex(structure.data)}
            </Text>
            <Text variant="muted">{explanation}</Text>
          </View>
        );
      })}
    </Card>
  );
}

/** Every frame that the device still sends, so that nothing moves as it takes turns between them. */
export const AdvertCards = memo(function AdvertCards(
  props: Pick<NearbyDevice, 'frames' | 'beacons' | 'serviceUuids'>,
): ReactNode {
  const { frames, beacons, serviceUuids } = props;
  const adverts = frames.map(({ advert }) => advert);
  return (
    <>
      {beacons.map(describeBeacon).map(({ title, fields }) => (
        <FactsCard key={title} title={title} facts={fields} />
      ))}
      <FactsCard
        title="Service UUIDs"
        facts={serviceUuids.map((uuid) => ({
          label: attributeName(uuid) ?? 'Unknown service',
          value: shortUuid(uuid),
        }))}
      />
      <FactsCard
        title="Manufacturer data"
        facts={adverts
          .flatMap(({ manufacturerData }) => manufacturerData)
          .map(({ companyId, data }) => ({
            label: companyLabel(companyId),
            value: toSpacedHex(data) || 'Empty',
          }))}
      />
      {adverts.map((advert, index) => (
        <StructuresCard
          key={index}
          title={`Advertising structures${adverts.length > 1 ? `, frame ${index + 1} of ${adverts.length}` : ''}`}
          advert={advert}
        />
      ))}
    </>
  );
});
