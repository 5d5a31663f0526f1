import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/lib/hooks/useApp';
import { type ValueFormat, formatValue } from '@/lib/protocols/values';

/** An attribute's latest value, or what went wrong with it. */
export function Value({ path, format }: { path: string; format: ValueFormat }): ReactNode {
  const { store } = useApp().inspector;
  const bytes = useStore(store, ({ values }) => values[path]);
  const problem = useStore(store, ({ problems }) => problems[path]);
  const shown = bytes && formatValue(bytes, format);
  return (
    <>
      {shown && (
        <Text variant={shown.ok ? 'code' : 'muted'} selectable className="rounded-md bg-muted p-2">
          {shown.ok ? shown.value : shown.problem}
        </Text>
      )}
      <Problem text={problem} />
    </>
  );
}
