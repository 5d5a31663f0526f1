import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Pressable } from '@/components/ui/Pressable';
import { litBars } from '@/components/ui/SignalBars';
import { Text } from '@/components/ui/Text';
import type { PickRow as Row } from '@/lib/stores/picker';
import { spokenRow } from '@/lib/wording/pick';
import type { DeviceKind } from '@/types/records';

import { RowSignal } from './RowSignal';
import { KIND_ICONS } from './kindIcons';

export type RowAction = 'activate' | 'save' | 'hide';

interface Props {
  row: Row;
  /** Takes the key, since a row that looks the same is not drawn again and so may hold older facts. */
  onAction(action: RowAction, key: string): void;
}

/** A row has room for three lines. Details this short leave two to the title, whose end may tell twins apart. */
const ONE_LINE_CHARS = 20;

const barsOf = ({ signal }: Row): number | null => signal && (signal.bar === null ? 0 : litBars(signal.bar));

const Tile = memo(function Tile({
  kind,
  isConnected,
}: {
  kind: DeviceKind;
  isConnected: boolean;
}): ReactNode {
  const isPlain = kind === 'other';
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-lg ${isPlain ? 'bg-muted' : 'bg-accent-surface'}`}
    >
      <Icon of={KIND_ICONS[kind]} color={isPlain ? 'muted-foreground' : 'accent'} />
      {isConnected && (
        <View className="absolute -bottom-1 -right-1 h-3.5 w-3.5 rounded-full border-2 border-card bg-success" />
      )}
    </View>
  );
});

const Words = memo(function Words({
  title,
  details,
  isNew,
}: Pick<Row, 'title' | 'details' | 'isNew'>): ReactNode {
  const isBrief = details.length <= ONE_LINE_CHARS;
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">
        <Text variant="label" numberOfLines={isBrief ? 2 : 1} className="shrink text-left">
          {title}
        </Text>
        {isNew && (
          <View>
            <Pill label="New" tone="accent" />
          </View>
        )}
      </View>
      {details !== '' && (
        <Text variant="muted" numberOfLines={isBrief ? 1 : 2} className="text-left text-xs">
          {details}
        </Text>
      )}
    </View>
  );
});

interface SaveProps extends Pick<Props, 'onAction'> {
  rowKey: string;
  label: string;
  isSaved: boolean;
}

/** For fingers only. A screen reader has the row's actions instead, so that a row is one stop. */
const SaveButton = memo(function SaveButton({ rowKey, label, isSaved, onAction }: SaveProps): ReactNode {
  return (
    <Pressable
      aria-hidden
      aria-label={label}
      tabIndex={-1}
      className="w-11 items-center justify-center rounded-r-lg active:bg-muted"
      onPress={() => onAction('save', rowKey)}
    >
      <Icon of={isSaved ? BookmarkCheck : Bookmark} color={isSaved ? 'accent' : 'muted-foreground'} />
    </Pressable>
  );
});

const looksOf = (row: Row): string => `${spokenRow(row, barsOf(row))}/${row.kind}`;

export const PickRow = memo(
  function PickRow({ row, onAction }: Props): ReactNode {
    const { key, title, details, kind, signal, isConnected, isNew, isSaved } = row;
    const bars = barsOf(row);
    const save = isSaved ? 'Edit' : 'Save';
    return (
      <View
        className={`flex-1 flex-row rounded-lg border bg-card ${isNew ? 'border-accent' : 'border-border'}`}
      >
        <Pressable
          role="button"
          aria-label={spokenRow(row, bars)}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'save', label: save },
            { name: 'hide', label: 'Hide' },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as RowAction, key)}
          className="flex-1 flex-row items-center gap-2.5 pl-2.5 active:opacity-60"
          onPress={() => onAction('activate', key)}
          onLongPress={() => onAction('save', key)}
        >
          <Tile kind={kind ?? 'other'} isConnected={isConnected} />
          <Words title={title} details={details} isNew={isNew} />
          {signal && <RowSignal bars={bars ?? 0} secondsAgo={signal.secondsAgo} />}
        </Pressable>
        <SaveButton rowKey={key} label={`${save} ${title}`} isSaved={isSaved} onAction={onAction} />
      </View>
    );
  },
  (before, after) => before.onAction === after.onAction && looksOf(before.row) === looksOf(after.row),
);
