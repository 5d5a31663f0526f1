import { type ReactNode, type Ref, useId } from 'react';
import { Pressable as NativePressable, type PressableProps, type View } from 'react-native';

import { admitPress } from './doubleTap';

interface Props extends PressableProps {
  /** For a control that is meant to be tapped several times in a row, such as a stepper's. */
  repeats?: boolean;
  ref?: Ref<View>;
}

/** React Native's Pressable, except that the second tap of a double tap presses nothing. */
export function Pressable({ repeats = false, onPress, ...props }: Props): ReactNode {
  const id = useId();
  return (
    <NativePressable {...props} onPress={(event) => admitPress(event, { id, repeats }) && onPress?.(event)} />
  );
}
