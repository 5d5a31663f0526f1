import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DeafnessNotice } from '@/components/access/DeafnessNotice';
import { List } from '@/components/ui/List';
import type { DeviceList } from '@/lib/services/deviceList';
import type { DeviceRow } from '@/lib/stores/deviceList';

interface Props {
  list: DeviceList;
  renderRow(row: DeviceRow): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
}

const keyOf = ({ device }: DeviceRow): string => device.deviceId;

/** Nearby devices, held still under a finger or a pointer. */
export function LiveList({ list, renderRow, header, footer, empty }: Props): ReactNode {
  const rows = useStore(list.store, (state) => state.rows);
  const deafness = useStore(list.store, (state) => state.deafness);
  const hold = (): void => list.setTouched(true);
  const letGo = (): void => list.setTouched(false);
  return (
    <View
      className="flex-1"
      onTouchStart={hold}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
      onPointerDown={hold}
      onPointerUp={letGo}
    >
      <List
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        onScrollBeginDrag={hold}
        onScrollEndDrag={letGo}
        ListHeaderComponent={
          <>
            <DeafnessNotice reason={deafness} />
            {header}
          </>
        }
        ListFooterComponent={footer}
        ListEmptyComponent={deafness ? null : empty}
      />
    </View>
  );
}
