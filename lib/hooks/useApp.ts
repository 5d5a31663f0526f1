import { createContext, use } from 'react';

import type { App } from '@/lib/services/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('A screen was shown before the app had started.');
  return app;
}
