import { router } from 'expo-router';

import { ROUTES } from '@/lib/routes';

export const goHome = (): void => router.dismissTo(ROUTES.home);

/** A screen that a link or a notification opened may have nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(ROUTES.home));

export const goToTrackers = (): void => router.dismissTo(ROUTES.trackers);

/** These screens are about a search or a wait, and have nothing to say once the search has been stopped. */
const SPENT_BY_STOP = ['checklist', 'watch', 'radar'];

/** Back to the list that the search was started from, or else to Find. */
export function leaveStoppedSearch(screenBehind: string | undefined): void {
  if (SPENT_BY_STOP.includes(screenBehind ?? '')) goHome();
  else goBack();
}
