import { type StoreApi, createStore } from 'zustand/vanilla';

import { fingerprintOf, looksAlike } from '@/lib/ble/fingerprint';
import { deleteSavedDevice, listSavedDevices, putSavedDevice } from '@/lib/db/savedDevices';
import type { DeviceKind, Fingerprint, SavedDevice } from '@/types/records';
import { createQueue } from '@/utils/queue';

import type { Core } from './core';

export interface SavedDevicesService {
  store: StoreApi<{ devices: SavedDevice[] }>;
  byId(id: string): SavedDevice | undefined;
  byAddress(deviceId: string): SavedDevice | undefined;
  lookAlikeOf(device: Fingerprint): SavedDevice | undefined;
  /** What the Save sheet starts with. */
  suggestFor(device: Fingerprint): { nickname: string; kind: DeviceKind; isSaved: boolean };
  /** Saves or renames, and resolves to the record's id. `nickname` has passed `checkNickname`. */
  save(device: Fingerprint, nickname: string, kind: DeviceKind): Promise<string>;
  remove(id: string): Promise<void>;
  reload(): Promise<void>;
  /** Look-alikes that are known not to be the device with this address. Kept until the app closes. */
  ruledOutFor(deviceId: string): Set<string>;
}

export function createSavedDevicesService({ db, clock, newId, nearby }: Core): SavedDevicesService {
  const store = createStore<{ devices: SavedDevice[] }>(() => ({ devices: [] }));
  const ruledOut = new Map<string, Set<string>>();
  const inTurn = createQueue();

  const find = (test: (saved: SavedDevice) => boolean): SavedDevice | undefined =>
    store.getState().devices.find(test);
  const byAddress = (deviceId: string): SavedDevice | undefined =>
    find((saved) => saved.deviceId === deviceId);

  async function reload(): Promise<void> {
    store.setState({ devices: await listSavedDevices(db) });
  }

  /** A look-alike saved under the same nickname is the same device under a new address. */
  const earlierRecordOf = (device: Fingerprint, nickname: string): SavedDevice | undefined =>
    byAddress(device.deviceId) ??
    find((saved) => looksAlike(saved, device) && saved.nickname.toLowerCase() === nickname.toLowerCase());

  /** The name often arrives in a later packet than the one that listed the device. */
  function fullestFingerprint(device: Fingerprint): Fingerprint {
    const heard = nearby.get(device.deviceId);
    const addsName = heard && device.advertisedName === null && heard.advertisedName !== null;
    return fingerprintOf(addsName ? heard : device);
  }

  return {
    store,
    byId: (id) => find((saved) => saved.id === id),
    byAddress,
    lookAlikeOf: (device) => find((saved) => looksAlike(saved, device)),
    reload,
    suggestFor({ deviceId, advertisedName }) {
      const record = byAddress(deviceId);
      const heard = nearby.get(deviceId);
      return {
        nickname: record?.nickname ?? heard?.name ?? advertisedName ?? '',
        kind: record?.kind ?? heard?.identity.kind ?? 'other',
        isSaved: record !== undefined,
      };
    },
    save: (device, nickname, kind) =>
      inTurn(async () => {
        const { id, createdAt } = earlierRecordOf(device, nickname) ?? {
          id: newId(),
          createdAt: clock.now(),
        };
        await putSavedDevice(db, { ...fullestFingerprint(device), id, nickname, kind, createdAt });
        await reload();
        return id;
      }),
    remove: (id) =>
      inTurn(async () => {
        await deleteSavedDevice(db, id);
        await reload();
      }),
    ruledOutFor(deviceId) {
      const ids = ruledOut.get(deviceId) ?? new Set();
      ruledOut.set(deviceId, ids);
      return ids;
    },
  };
}
