import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, memo } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { NearbyDevice } from '@/types/listening';

import { RowSignal } from './RowSignal';

/** Plain values, so that a row is drawn again only when what it shows has changed. */
interface Props {
  device: NearbyDevice;
  title: string;
  clues: string;
  bars: number;
  secondsAgo: number;
  isSaved: boolean;
  /** The nickname of a saved device with the same name and maker. */
  resembles: string | undefined;
  justAppeared: boolean;
  onPick(device: NearbyDevice): void;
  onSave(device: NearbyDevice): void;
  onHide(device: NearbyDevice): void;
}

export const PICK_ROW_HEIGHT = 68;

export const PickRow = memo(function PickRow(props: Props): ReactNode {
  const { device, title, clues, isSaved, resembles, justAppeared } = props;
  return (
    <View
      className={`flex-1 flex-row items-center rounded-lg border bg-card pr-1 ${justAppeared ? 'border-accent' : 'border-border'}`}
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-2.5 self-stretch pl-2.5 active:opacity-60"
        onPress={() => props.onPick(device)}
      >
        <RowSignal bars={props.bars} secondsAgo={props.secondsAgo} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="strong" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {(isSaved || justAppeared) && (
              <View>
                <Badge label={justAppeared ? 'New' : 'Saved'} tone="accent" />
              </View>
            )}
          </View>
          <Text variant="muted" numberOfLines={2} className="text-left text-xs">
            {resembles === undefined ? clues : `Looks like ${resembles} · ${clues}`}
          </Text>
        </View>
      </Pressable>
      <IconButton
        label={`Hide ${title}`}
        icon={EyeOff}
        color="muted-foreground"
        onPress={() => props.onHide(device)}
      />
      <IconButton
        label={`${isSaved ? 'Edit' : 'Save'} ${title}`}
        icon={isSaved ? BookmarkCheck : Bookmark}
        color="accent"
        onPress={() => props.onSave(device)}
      />
    </View>
  );
});
