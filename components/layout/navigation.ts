import { router } from 'expo-router';

import { ROUTES } from '@/lib/routes';

export const goHome = (): void => router.dismissTo(ROUTES.home);

/** A screen that a link or a notification opened may have nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(ROUTES.home));
