import { router } from 'expo-router';
import { useCallback } from 'react';

import { ROUTES } from '@/lib/routes';
import type { Fingerprint } from '@/types/records';

import { useApp } from './useApp';

/** Starts a search and opens the Radar. */
export function useStartSearch(): (device: Fingerprint, name: string) => void {
  const { search } = useApp();
  return useCallback(
    (device, name) => {
      search.start(device, name);
      router.navigate(ROUTES.radar);
    },
    [search],
  );
}
