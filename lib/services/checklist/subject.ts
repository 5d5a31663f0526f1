import { describeName } from '@/lib/protocols/catalogue/describe';
import type { ChecklistState } from '@/lib/stores/checklist';
import { KINDS_OF, type LostKind, lostKindOf } from '@/lib/stores/picker';
import type { ActiveSearch, SilenceCause } from '@/lib/stores/search';
import { expiredResult } from '@/lib/wording/watch';
import type { Fingerprint, Product, SavedDevice, Wanted } from '@/types/records';

import type { Core } from '../core';
import type { SearchService } from '../search/service';
import type { WatchService } from '../watch/service';

/** With none of these, the Checklist is about the running search, or else the last one that came to nothing. */
export interface ChecklistRequest {
  savedDeviceId?: string;
  lost?: LostKind;
  /** About the watch for a device that has never been heard. */
  isForWanted?: boolean;
}

/** What a Checklist is about, as things stood when it opened, so that its steps keep their places. */
export interface Subject extends Pick<ChecklistState, 'name' | 'target' | 'outcome'> {
  /** What the ticks belong to. */
  key: string;
  lost: LostKind;
  product: Product;
  saved: SavedDevice | undefined;
  cause: SilenceCause | null;
}

export interface Jobs {
  search: SearchService;
  watch: WatchService;
}

const NO_EVIDENCE = { outcome: null, cause: null };

function ofWanted(key: string, wanted: Wanted): Subject {
  const product = describeName(wanted.text);
  const lost = lostKindOf(wanted.kinds[0] ?? product.kind);
  return { ...NO_EVIDENCE, key, name: null, target: wanted, lost, product, saved: undefined };
}

function ofDevice({ saved }: Core, key: string, device: Fingerprint, name: string): Subject {
  const record = saved.byAddress(device.deviceId);
  const lost = lostKindOf(saved.suggestFor(device).kind);
  const what = { name: record?.nickname ?? name, target: device, product: device.product };
  return { ...NO_EVIDENCE, ...what, key, lost, saved: record };
}

export function subjectOf(core: Core, { search, watch }: Jobs, request: ChecklistRequest): Subject {
  const { active, ended, signal } = search.store.getState();
  const { job, reach } = watch.store.getState();
  const expired = job?.state === 'expired' ? job : null;
  const outcome = expired && expiredResult(watch.nameOf(expired), expired, reach);
  const ofSearch = ({ id, target, name }: ActiveSearch): Subject => ofDevice(core, id, target, name);
  const ofKind = (lost: LostKind): Subject => ofWanted(lost, { kinds: KINDS_OF[lost], text: '' });

  const saved = core.saved.byId(request.savedDeviceId);
  if (saved) {
    const isWatched = job?.savedDeviceId === saved.id;
    const subject = ofDevice(core, isWatched ? job.id : saved.id, saved, saved.nickname);
    return { ...subject, outcome: isWatched ? outcome : null };
  }
  if (request.isForWanted && job?.wanted) return { ...ofWanted(job.id, job.wanted), outcome };
  if (request.lost) return ofKind(request.lost);
  if (active) return { ...ofSearch(active), cause: signal.state === 'silent' ? signal.cause : null };
  return ended && ended.outcome !== 'found' ? ofSearch(ended) : ofKind('anything');
}
