import { type ReactNode, useState } from 'react';

import { Field } from '@/components/ui/Field';
import { useApp } from '@/lib/hooks/useApp';
import { checkMaxHr } from '@/lib/inputRules';

/** Saves as soon as what is typed is valid. */
export function MaxHrField({ maxHr }: { maxHr: number }): ReactNode {
  const { settings } = useApp();
  const [typed, setTyped] = useState(String(maxHr));
  const checked = checkMaxHr(typed);

  function change(text: string): void {
    setTyped(text);
    const next = checkMaxHr(text);
    if (next.ok) void settings.change({ maxHr: next.value });
  }

  return (
    <Field
      label="Maximum heart rate (BPM)"
      value={typed}
      onChangeText={change}
      inputMode="numeric"
      returnKeyType="done"
      problem={checked.ok ? null : `${checked.problem} Zones use ${maxHr} until then.`}
    />
  );
}
