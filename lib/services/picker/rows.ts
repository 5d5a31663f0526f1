import type { NearbyDevice } from '@/lib/ble/nearbyDevice';
import type { PairedDevice } from '@/lib/ble/paired';
import { areOnePair } from '@/lib/identity/likeness';
import type { DeviceRow } from '@/lib/stores/deviceList';
import type { PickRow } from '@/lib/stores/picker';
import { sentence } from '@/lib/wording/pick';

import type { Core } from '../core';
import { fingerprintOfPaired } from '../pairedFingerprint';
import { type Description, type Pairing, describeHeard, pairedRow, signalOf } from './entries';

/** One row for each thing, however many addresses and lists it has. */
export interface Rows {
  paired: PickRow[];
  /** Strongest first. */
  heard: PickRow[];
}

export interface RowMaker {
  make(heard: DeviceRow[], paired: PairedDevice[], newcomers: Set<NearbyDevice>): Rows;
  /** Call when the saved or paired devices, or the settings, have changed. */
  forget(): void;
}

function markAsGuess(row: PickRow, paired: PairedDevice): void {
  row.mayBePaired = fingerprintOfPaired(paired);
  if (!row.resembles) row.details = sentence(['May be yours', row.details]);
}

export function createRowMaker(core: Core): RowMaker {
  let descriptions = new WeakMap<NearbyDevice, Description & { factsVersion: number }>();

  function describe(device: NearbyDevice, paired: PairedDevice[]): Description {
    const known = descriptions.get(device);
    if (known?.factsVersion === device.factsVersion) return known;
    const fresh = { ...describeHeard(core, device, paired), factsVersion: device.factsVersion };
    descriptions.set(device, fresh);
    return fresh;
  }

  /** Of a pair's two addresses, the saved or else the older one stands for both, so that the row keeps still. */
  function secondBuds(heard: DeviceRow[]): Set<DeviceRow> {
    const rank = ({ device, isLive }: DeviceRow): number =>
      Number(!isLive) * 2 + Number(!core.saved.byAddress(device.deviceId));
    const buds = heard.sort((a, b) => rank(a) - rank(b) || a.device.firstSeenAt - b.device.firstSeenAt);
    const seconds = new Set<DeviceRow>();
    buds.forEach((first, index) => {
      if (seconds.has(first)) return;
      const isItsPair = (other: DeviceRow): boolean =>
        !seconds.has(other) && areOnePair(first.device, other.device);
      const second = buds.slice(index + 1).find(isItsPair);
      if (second) seconds.add(second);
    });
    return seconds;
  }

  function heardRow(row: DeviceRow, description: Description, isNew: boolean): PickRow {
    const { device } = row;
    const { title, details, kind, isSaved, mayResemble } = description;
    const resembles = mayResemble ? (core.identity.recognise(device)?.saved ?? null) : null;
    return {
      key: device.deviceId,
      device,
      title,
      ownersName: null,
      details: resembles ? sentence([`Looks like ${resembles.nickname}`, details]) : details,
      kind,
      signal: signalOf(row),
      isConnected: false,
      mayBePaired: null,
      isNew,
      isSaved,
      resembles,
    };
  }

  return {
    forget() {
      descriptions = new WeakMap();
    },
    make(devices, allPaired, newcomers) {
      const heard: PickRow[] = [];
      const buds = new Map<DeviceRow, PickRow>();
      let pairings: (Pairing & { row: PickRow })[] = [];
      for (const device of devices) {
        const description = describe(device.device, allPaired);
        const row = heardRow(device, description, newcomers.has(device.device));
        heard.push(row);
        if (description.usesTwoAddresses) buds.set(device, row);
        if (description.pairing) pairings.push({ ...description.pairing, row });
      }
      const merged = new Set([...secondBuds([...buds.keys()])].map((bud) => buds.get(bud)));
      pairings = pairings.filter(({ row }) => !merged.has(row));
      const paired = allPaired.map((device) => {
        const its = pairings.filter((pairing) => pairing.paired === device);
        const sure = its.find(({ by }) => by === 'address');
        // One that is saved as something else, or has fallen silent, is no guess.
        const guesses = sure ? [] : its.filter(({ row }) => !row.isSaved && row.signal?.bar !== null);
        const only = sure ?? guesses.find(({ by }) => by === 'name' && guesses.length === 1);
        if (only) merged.add(only.row);
        guesses.forEach(({ row }) => markAsGuess(row, device));
        return pairedRow(core, device, only ?? null, guesses.length);
      });
      return { paired, heard: merged.size > 0 ? heard.filter((row) => !merged.has(row)) : heard };
    },
  };
}
