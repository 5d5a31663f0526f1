import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, memo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';
import { useTheme } from '@/lib/theme/colors';

const LOOKS = {
  warmer: { icon: ArrowUp, word: 'Warmer', color: 'hot', ink: 'text-hot' },
  colder: { icon: ArrowDown, word: 'Colder', color: 'cold', ink: 'text-cold' },
  steady: { icon: null, word: 'Steady', color: 'muted-foreground', ink: 'text-muted-foreground' },
} as const;
const FAINT_OPACITY = 0.6;
const WORD_HEIGHT = 44;
const ARROW_SIZE = { min: 56, max: 190 };

/** A firm arrow is bold and has its word. One that could be noise is faint and has none. */
export const Direction = memo(function Direction(): ReactNode {
  const arrow = useSearch(({ signal }) => (signal.state === 'live' ? signal.arrow : null));
  const isFaint = useSearch(
    ({ signal }) => signal.state === 'live' && signal.arrow !== 'steady' && !signal.firm,
  );
  const [size, setSize] = useState(ARROW_SIZE.min);
  const { colors } = useTheme();
  const look = arrow && LOOKS[arrow];
  return (
    <View
      className="min-h-28 flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(ARROW_SIZE.max, layout.width, layout.height - WORD_HEIGHT))
      }
    >
      {!look && (
        <ActivityIndicator aria-label="Listening" size="large" color={colors.accent} className="flex-1" />
      )}
      {look && (
        <View
          role="img"
          accessible
          aria-label={isFaint ? `Possibly ${arrow}` : look.word}
          className="absolute inset-0 items-center justify-center"
        >
          <View style={{ height: size, opacity: isFaint ? FAINT_OPACITY : 1 }} className="justify-center">
            {look.icon ? (
              <Icon
                of={look.icon}
                size={size}
                color={isFaint ? 'muted-foreground' : look.color}
                strokeWidth={isFaint ? 1 : 3.25}
              />
            ) : (
              <View className="h-11 w-11 rounded-full bg-muted-foreground" />
            )}
          </View>
          <Text variant="display" className={`text-2xl ${look.ink}`}>
            {isFaint ? '\u00a0' : look.word}
          </Text>
        </View>
      )}
    </View>
  );
});
