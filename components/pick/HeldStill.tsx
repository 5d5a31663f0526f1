import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';

interface Props {
  onTouched(isTouched: boolean): void;
  /** The list spreads these over itself, since a scroll takes the touch away from its parent. */
  children(scrollProps: ScrollViewProps): ReactElement;
}

/** Reports while a finger or a pointer's button is down on a list. */
export function HeldStill({ onTouched, children }: Props): ReactNode {
  const hold = (): void => onTouched(true);
  const letGo = (): void => onTouched(false);
  return (
    <View
      className="flex-1"
      onTouchStart={hold}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
      onPointerDown={hold}
      onPointerUp={letGo}
      onPointerLeave={letGo}
    >
      {children({ onScrollBeginDrag: hold, onScrollEndDrag: letGo })}
    </View>
  );
}
