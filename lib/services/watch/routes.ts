import { ROUTES } from '@/lib/routes';
import type { WatchJob } from '@/types/records';

export const checklistRouteOf = ({ savedDeviceId }: WatchJob): string =>
  savedDeviceId === null ? ROUTES.checklistForWanted : ROUTES.checklistFor(savedDeviceId);

/** Where a device that may be the right one is checked. */
export const radarRouteOf = ({ savedDeviceId }: WatchJob, heardId: string): string =>
  savedDeviceId === null ? ROUTES.radarForHeard(heardId) : ROUTES.radarFor(savedDeviceId);
