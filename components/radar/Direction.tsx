import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Dot from 'lucide-react-native/icons/dot';
import { type ReactNode, memo, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/lib/hooks/useSearch';

const LOOKS = {
  warmer: { icon: ArrowUp, word: 'Warmer', color: 'hot', ink: 'text-hot' },
  colder: { icon: ArrowDown, word: 'Colder', color: 'cold', ink: 'text-cold' },
  steady: { icon: Dot, word: 'Steady', color: 'muted-foreground', ink: 'text-muted-foreground' },
} as const;
const WORD_HEIGHT = 44;
const ARROW_SIZE = { min: 56, max: 190 };

/** A firm arrow is bold and has its word. One that could be noise is faint and has none. */
export const Direction = memo(function Direction(): ReactNode {
  const arrow = useSearch(({ signal }) => (signal.state === 'live' ? signal.arrow : null));
  const isFaint = useSearch(
    ({ signal }) => signal.state === 'live' && signal.arrow !== 'steady' && !signal.firm,
  );
  const [size, setSize] = useState(ARROW_SIZE.min);
  const look = arrow && LOOKS[arrow];
  return (
    <View
      className="min-h-28 flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(ARROW_SIZE.max, layout.width, layout.height - WORD_HEIGHT))
      }
    >
      {look && (
        <View
          role="img"
          accessible
          aria-label={isFaint ? `Possibly ${arrow}` : look.word}
          className="absolute inset-0 items-center justify-center"
        >
          <View className={isFaint ? 'opacity-50' : 'opacity-100'}>
            <Icon
              of={look.icon}
              size={size}
              color={isFaint ? 'muted-foreground' : look.color}
              strokeWidth={isFaint ? 1 : 3.25}
            />
          </View>
          <Text variant="display" className={`text-2xl ${look.ink}`}>
            {isFaint ? '\u00a0' : look.word}
          </Text>
        </View>
      )}
    </View>
  );
});
