import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function Advice(): ReactNode {
  return (
    <Card title="If a tag is not yours">
      <Text variant="small">Most tags are harmless: a neighbour’s, or on something borrowed.</Text>
      <Text variant="small">
        Use “Find it”, or “Play a sound” where it is offered, and check your bags, coat pockets and car.
      </Text>
      <Text variant="small">
        If you feel unsafe, go somewhere public and contact the police. Keep the tag: it can help them trace
        its owner.
      </Text>
    </Card>
  );
}

export function Limits(): ReactNode {
  return (
    <Card title="What a scan cannot tell">
      <Text variant="small">
        An empty result does not prove that there is no tracker. Tags change their address, some every 15
        minutes, so one tag can show up as several. Tags near their owner, and kinds that the app does not
        know, are not listed.
      </Text>
      <Text variant="small">
        An iPhone cannot see AirTags or other Find My tags this way; it has its own alerts for those.
      </Text>
    </Card>
  );
}
