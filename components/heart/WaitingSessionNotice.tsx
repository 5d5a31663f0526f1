import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApp } from '@/lib/hooks/useApp';
import { ROUTES } from '@/lib/routes';
import { sessionSummaryOf } from '@/lib/wording/heart';

/** Points to the newest session that is neither saved nor discarded. Draws nothing without one. */
export function WaitingSessionNotice(): ReactNode {
  const waiting = useStore(useApp().heart.store, ({ past, session }) =>
    // While a session runs, the Heart tab shows that one and no other.
    session ? undefined : past.find(({ saved }) => !saved),
  );
  if (!waiting) return null;
  return (
    <Notice icon={HeartPulse} title="A heart session is waiting" text={sessionSummaryOf(waiting)}>
      <Button
        label="Save or discard it"
        variant="outline"
        size="small"
        onPress={() => router.navigate(ROUTES.heart)}
      />
    </Notice>
  );
}
