import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KIND_ICONS } from '@/components/pick/kindIcons';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { ROUTES } from '@/lib/routes';
import { LOST_LABELS } from '@/lib/wording/pick';

/** "Anything" is the screen's own "Search a new device". */
const ANSWERS = [
  { lost: 'earbuds', icon: KIND_ICONS.earbuds },
  { lost: 'wearable', icon: KIND_ICONS.watch },
] as const;

/** Large while it is the screen's main action, and one line of buttons below saved devices. */
export function WhatDidYouLose({ isLarge }: { isLarge: boolean }): ReactNode {
  return (
    <View className={isLarge ? 'gap-3' : 'gap-2 pt-2'}>
      <Text role="heading" variant={isLarge ? 'title' : 'label'}>
        What did you lose?
      </Text>
      <View className="flex-row gap-2">
        {ANSWERS.map(({ lost, icon }) => {
          const open = (): void => router.navigate(ROUTES.pickFor(lost));
          return isLarge ? (
            <Pressable
              key={lost}
              role="button"
              className="min-h-28 flex-1 items-center justify-center gap-2 rounded-lg bg-primary p-3 active:opacity-70"
              onPress={open}
            >
              <Icon of={icon} color="on-primary" size={36} strokeWidth={1.75} />
              <Text variant="strong" className="text-center text-on-primary">
                {LOST_LABELS[lost]}
              </Text>
            </Pressable>
          ) : (
            <Button
              key={lost}
              label={LOST_LABELS[lost]}
              icon={icon}
              variant="outline"
              size="small"
              className="flex-1"
              onPress={open}
            />
          );
        })}
      </View>
    </View>
  );
}
