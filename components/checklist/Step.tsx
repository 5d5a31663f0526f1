import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ChecklistStep } from '@/lib/wording/checklist';

export function Step({ step, isLikeliest }: { step: ChecklistStep; isLikeliest: boolean }): ReactNode {
  const { title, text, verified } = step;
  const [tick, setTick] = useState<boolean | null>(null);
  const isTicked = tick ?? (verified === true && !isLikeliest);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => setTick(!isTicked)}
      className="flex-row gap-3 rounded-lg border border-border bg-card p-3 active:opacity-70"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded border-2 ${isTicked ? 'border-primary bg-primary' : 'border-input'}`}
      >
        {isTicked && <Icon of={Check} color="on-primary" size={16} strokeWidth={3} />}
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        <Text variant="muted">{text}</Text>
        {isLikeliest && <Badge label="Check this first" tone="accent" />}
        {verified !== undefined && (
          <Badge
            label={`Checked by the app: ${verified ? 'yes' : 'no'}`}
            tone={verified ? 'neutral' : 'warning'}
          />
        )}
      </View>
    </Pressable>
  );
}
