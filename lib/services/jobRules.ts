import type { ActiveSearch, SearchState } from '@/lib/stores/search';

import type { SearchService } from './search/service';
import type { WatchService } from './watch/service';

/** What a search and a watch for the same device do to each other. Jobs for different devices never meet. */
export function applyJobRules(search: SearchService, watch: WatchService): void {
  function isWatched(searched: ActiveSearch): boolean {
    const { job, possibles } = watch.store.getState();
    if (!job) return false;
    if (job.savedDeviceId !== null) return job.savedDeviceId === search.savedDeviceOf(searched)?.id;
    return possibles.some(({ device }) => device.deviceId === searched.firstDeviceId);
  }

  function onSearch({ active, ended }: SearchState, before: SearchState): void {
    if (active && active.id !== before.active?.id && isWatched(active)) {
      // The search is the answer to the watch's result, or to its latest alert.
      watch.dismiss();
      watch.withdrawPossible();
    }
    const isConfirmed = active && before.active && active.target.deviceId !== before.active.target.deviceId;
    const isFound = ended?.outcome === 'found' && !before.ended;
    const settled = isConfirmed ? active : isFound ? ended : null;
    if (!settled || !isWatched(settled)) return;
    watch.settle();
    watch.dismiss();
  }

  search.store.subscribe(onSearch);
  watch.store.subscribe(({ job }, before) => {
    const { active } = search.store.getState();
    // Someone who asks to be notified has given up walking after it for now.
    if (job?.state === 'running' && job.id !== before.job?.id && active && isWatched(active))
      void search.stop();
  });
}
