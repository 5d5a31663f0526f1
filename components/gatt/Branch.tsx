import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { attributeName } from '@/lib/protocols/names';
import { shortUuid } from '@/lib/protocols/uuid';
import type { Uuid } from '@/types/ble';

interface Props {
  uuid: Uuid;
  kind: 'service' | 'characteristic';
  badges?: ReactNode;
  children: ReactNode;
}

/** One node of the tree, which opens on a tap. */
export function Branch({ uuid, kind, badges, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View
      role="group"
      className={
        kind === 'service' ? 'rounded-lg border border-border bg-card px-3' : 'border-t border-border'
      }
    >
      <Pressable
        role="button"
        aria-expanded={isOpen}
        className="min-h-14 flex-row items-center gap-2 py-2 active:opacity-60"
        onPress={() => setOpen(!isOpen)}
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-1">
            <Text variant={kind === 'service' ? 'strong' : 'label'} className="mr-1 text-left">
              {attributeName(uuid) ?? `Unknown ${kind}`}
            </Text>
            {badges}
          </View>
          <Text variant="code" className="text-left text-xs text-muted-foreground">
            {shortUuid(uuid)}
          </Text>
        </View>
        <Icon of={isOpen ? ChevronDown : ChevronRight} color="muted-foreground" />
      </Pressable>
      {isOpen && children}
    </View>
  );
}
