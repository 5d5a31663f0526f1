import { router, useFocusEffect } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SearchBar } from '@/components/layout/JobBars';
import { Screen } from '@/components/layout/Screen';
import { SaveDeviceSheet } from '@/components/sheets/SaveDeviceSheet';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { useApp } from '@/lib/hooks/useApp';
import { useLostParam } from '@/lib/hooks/useLostParam';
import { ROUTES } from '@/lib/routes';
import { KINDS_OF, LOST_KINDS, type PickRow, rowsOf } from '@/lib/stores/picker';
import { LOST_LABELS, MAX_TYPED_LENGTH } from '@/lib/wording/pick';

import { PickList } from './PickList';
import type { RowAction } from './PickRow';
import { TellMeButton } from './TellMeButton';

export function PickScreen(): ReactNode {
  const { createPicker } = useApp();
  const asked = useLostParam() ?? 'anything';
  const picker = useMemo(() => createPicker(asked), [createPicker, asked]);
  useFocusEffect(picker.listen);
  const lost = useStore(picker.store, (state) => state.lost);
  const text = useStore(picker.store, (state) => state.text);
  const listenedLong = useStore(picker.store, (state) => state.listenedLong);
  const [saving, setSaving] = useState<PickRow | null>(null);

  const act = useCallback(
    (action: RowAction, key: string) => {
      const row = rowsOf(picker.store.getState().sections).find((listed) => listed.key === key);
      if (!row) return;
      if (action === 'save') return setSaving(row);
      if (action === 'hide') return picker.hide(row);
      picker.pick(row);
      router.navigate(ROUTES.radar);
    },
    [picker],
  );

  function hide(row: PickRow): void {
    picker.hide(row);
    setSaving(null);
  }

  return (
    <Screen
      title="Pick device"
      scrolls={false}
      footer={
        <>
          <View className="flex-row flex-wrap gap-x-1">
            <TellMeButton
              wanted={{ kinds: KINDS_OF[lost], text }}
              variant="outline"
              size="small"
              className="grow px-2"
            />
            {listenedLong && (
              <Button
                label="Checklist"
                aria-label="Not listed? Open the Checklist"
                variant="ghost"
                size="small"
                className="grow px-2"
                onPress={() => router.navigate(ROUTES.checklistForKind(lost))}
              />
            )}
          </View>
          <SearchBar />
        </>
      }
    >
      <View className="gap-2 px-4 pb-1 pt-3">
        <Choices
          label="What did you lose?"
          hideLabel
          options={LOST_KINDS}
          labels={LOST_LABELS}
          value={lost}
          onChange={picker.choose}
        />
        <Field
          compact
          label="Filter by name or make"
          className="min-h-11"
          value={text}
          maxLength={MAX_TYPED_LENGTH}
          onChangeText={picker.type}
          autoCapitalize="none"
          returnKeyType="search"
        />
      </View>
      <PickList picker={picker} onAction={act} />
      {saving && (
        <SaveDeviceSheet
          device={saving.device}
          name={saving.ownersName}
          resembles={saving.resembles}
          onClose={() => setSaving(null)}
        >
          <Button label="Hide from this list" icon={EyeOff} variant="ghost" onPress={() => hide(saving)} />
        </SaveDeviceSheet>
      )}
    </Screen>
  );
}
