import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/lib/theme/colors';

interface Props {
  of: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Icons decorate: the words or the label beside them carry the meaning. */
export function Icon({ of: Glyph, color = 'foreground', size = 20, strokeWidth = 2 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({ of, large }: { of: LucideIcon; large?: boolean }): ReactNode {
  return (
    <View
      className={`items-center justify-center bg-accent-surface ${large ? 'h-20 w-20 rounded-full' : 'h-11 w-11 rounded-lg'}`}
    >
      <Icon of={of} color="accent" size={large ? 40 : 22} />
    </View>
  );
}
