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

  function heardRow(row: DeviceRow, { title, details, kind, isSaved }: Description, isNew: boolean): PickRow {
    const { device } = row;
    const resembles = isSaved ? null : (core.identity.recognise(device)?.saved ?? null);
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
      const described = devices.map(({ device }) => describe(device, allPaired));
      const seconds = secondBuds(devices.filter((_, index) => described[index]?.usesTwoAddresses));
      const heard = new Set<PickRow>();
      const pairings: (Pairing & { row: PickRow })[] = [];
      devices.forEach((device, index) => {
        const description = described[index];
        if (!description || seconds.has(device)) return;
        const row = heardRow(device, description, newcomers.has(device.device));
        heard.add(row);
        if (description.pairing) pairings.push({ ...description.pairing, row });
      });
      const paired = allPaired.map((device) => {
        const its = pairings.filter((pairing) => pairing.paired === device);
        const sure = its.find(({ by }) => by === 'address');
        // One that is saved as something else, or has fallen silent, is no guess.
        const guesses = sure ? [] : its.filter(({ row }) => !row.isSaved && row.signal?.bar !== null);
        const only = sure ?? guesses.find(({ by }) => by === 'name' && guesses.length === 1);
        if (only) heard.delete(only.row);
        guesses.forEach(({ row }) => markAsGuess(row, device));
        return pairedRow(core, device, only ?? null, guesses.length);
      });
      return { paired, heard: [...heard] };
    },
  };
}
