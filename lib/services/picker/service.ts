import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import type { PairedDevice } from '@/lib/ble/paired';
import { describeName } from '@/lib/protocols/catalogue/describe';
import { traitsOf } from '@/lib/protocols/catalogue/families';
import {
  type LostKind,
  type PickRow,
  type PickerState,
  type SectionId,
  createPickerStore,
} from '@/lib/stores/picker';
import type { ReadonlyStore } from '@/lib/stores/readonly';
import { KIND_WORDS } from '@/lib/wording/pick';
import type { Cancel } from '@/types/common';
import { matchesTyped } from '@/utils/typedFilter';

import type { Core } from '../core';
import { createDeviceList } from '../deviceList';
import { everythingView } from '../listViews';
import type { SearchService } from '../search/service';
import { createNewcomers } from './newcomers';
import { type Rows, createRowMaker } from './rows';
import { arrange, refresh } from './sections';

/** Among more devices than this, the rows are worked out once a second. */
const CROWD_SIZE = 100;

/** Pick device: all that is heard or paired, arranged by what the user has lost. */
export interface Picker {
  store: ReadonlyStore<PickerState>;
  /** Scans and publishes until cancelled. */
  listen(): Cancel;
  choose(lost: LostKind): void;
  type(text: string): void;
  toggleFold(id: SectionId): void;
  hide(row: PickRow): void;
  showHidden(): void;
  /** Starts the search. */
  pick(row: PickRow): void;
  /** While a finger is on the list, no row moves, comes or leaves. */
  setTouched(touched: boolean): void;
}

function wordsOf({ title, details, kind, device, isNew, isSaved }: PickRow, isPro: boolean): string {
  const { advertisedName, deviceId, pairing, product } = device;
  const shown = [title, details, kind && KIND_WORDS[kind], isNew && 'New', isSaved && 'Saved'];
  return [...shown, advertisedName, pairing?.name, product.maker, isPro && deviceId]
    .filter(Boolean)
    .join('/');
}

/** Most rows of a crowd read the same, so each wording is matched once. */
function typedTest(text: string, isPro: boolean): (row: PickRow) => boolean {
  const matches = matchesTyped(text);
  const answers = new Map<string, boolean>();
  return (row) => {
    const words = wordsOf(row, isPro);
    const answer = answers.get(words) ?? matches([words]);
    answers.set(words, answer);
    return answer;
  };
}

export function createPicker(core: Core, search: SearchService, initial: LostKind): Picker {
  const store = createPickerStore(initial);
  const list = createDeviceList(core, everythingView, CROWD_SIZE);
  const maker = createRowMaker(core);
  const findNewcomers = createNewcomers();
  const hidden = new Set<string>();
  const opened = new Set<SectionId>();
  let paired: PairedDevice[] = [];
  let newcomers = new Set<NearbyDevice>();
  let all: Rows = { paired: [], heard: [] };

  /** With `changes`, the user has asked for another arrangement, and gets it even under a finger. */
  function publish(changes?: Partial<PickerState>): void {
    const { lost, text, sections: before } = { ...store.getState(), ...changes };
    const { outage, listenedLong } = list.store.getState();
    const isFiltered = text.trim() !== '';
    const matches = typedTest(text, core.settings.store.getState().proMode);
    const isListed = (row: PickRow): boolean => !hidden.has(row.key) && (!isFiltered || matches(row));
    const listed =
      isFiltered || hidden.size > 0
        ? { paired: all.paired.filter(isListed), heard: all.heard.filter(isListed) }
        : all;
    const isHeld = !changes && list.isStill() && before.length > 0;
    const sections = isHeld ? refresh(before, all) : arrange(listed, { lost, isFiltered, opened });
    const mayBeAirPods = isFiltered
      ? traitsOf(describeName(text).family).hiddenOnIphone
      : lost !== 'wearable';
    const missesAirPods = core.phone.system.os === 'ios' && mayBeAirPods;
    store.setState({ ...changes, sections, missesAirPods, outage, listenedLong });
  }

  function remake(): void {
    all = maker.make(list.store.getState().rows, paired, newcomers);
    publish();
  }

  function onHeard(): void {
    const { rows, wideSince } = list.store.getState();
    newcomers = findNewcomers(rows, wideSince, core.clock.now());
    remake();
  }

  function describeAgain(): void {
    maker.forget();
    remake();
  }

  return {
    store,
    listen() {
      maker.forget();
      const stops = [
        list.store.subscribe(onHeard),
        core.saved.store.subscribe(describeAgain),
        core.paired.watch((devices) => {
          paired = devices;
          describeAgain();
        }),
        list.listen(),
      ];
      return () => stops.forEach((stop) => stop());
    },
    choose: (lost) => publish({ lost }),
    type: (text) => publish({ text }),
    toggleFold(id) {
      if (!opened.delete(id)) opened.add(id);
      publish({});
    },
    hide: ({ key }) => publish({ hiddenCount: hidden.add(key).size }),
    showHidden() {
      hidden.clear();
      publish({ hiddenCount: 0 });
    },
    pick({ device, title, mayBePaired, resembles }) {
      if (!mayBePaired || resembles) return search.start(device, title);
      // The row was a guess, and the Radar has to go on saying so.
      search.start(mayBePaired, mayBePaired.pairing?.name ?? title);
      search.choose(device.deviceId);
    },
    setTouched: list.setTouched,
  };
}
