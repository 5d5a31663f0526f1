import Pencil from 'lucide-react-native/icons/pencil';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';

import { KIND_ICONS } from '@/components/pick/kindIcons';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { NotifyMeButton } from '@/components/watch/NotifyMeButton';
import { useStartSearch } from '@/lib/hooks/useStartSearch';
import { KIND_LABELS, timeAgo } from '@/lib/wording/devices';
import type { SavedDevice } from '@/types/records';

const lastFound = ({ lastFoundAt }: SavedDevice, now: number): string =>
  lastFoundAt === null ? 'No finds yet' : `Found ${timeAgo(lastFoundAt, now)}`;

interface Props {
  device: SavedDevice;
  now: number;
  onEdit(device: SavedDevice): void;
}

export const SavedDeviceCard = memo(function SavedDeviceCard({ device, now, onEdit }: Props): ReactNode {
  const startSearch = useStartSearch();
  const { nickname, kind } = device;
  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <IconTile of={KIND_ICONS[kind]} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {nickname}
          </Text>
          <Text variant="muted">{`${KIND_LABELS[kind]} · ${lastFound(device, now)}`}</Text>
        </View>
        <IconButton
          label={`Edit ${nickname}`}
          icon={Pencil}
          color="muted-foreground"
          onPress={() => onEdit(device)}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Search"
          aria-label={`Search for ${nickname}`}
          icon={Radar}
          className="flex-1"
          onPress={() => startSearch(device, nickname)}
        />
        <NotifyMeButton device={device} label="Notify me" variant="outline" className="flex-1" />
      </View>
    </Card>
  );
});
