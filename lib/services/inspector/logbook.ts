import type { StoreApi } from 'zustand/vanilla';

import type { InspectorState } from '@/lib/stores/inspector';

import type { Core } from '../core';
import { logToCsv } from './csv';
import { type GattLog, createGattLog } from './log';

export interface LoggedDevice {
  deviceId: string;
  name: string | null;
}

/** The logs of all devices. Each lasts until it is cleared or the app closes. */
export interface Logbook {
  logOf(deviceId: string): GattLog;
  /** Those whose log has entries, heard lately or not. */
  loggedDevices(): LoggedDevice[];
  clearLog(deviceId: string): void;
  exportLog(deviceId: string): Promise<void>;
  forgetLogs(): void;
}

export function createLogbook(
  { clock, nearby, phone, problems, wipe }: Core,
  store: StoreApi<InspectorState>,
  mayExport: () => boolean,
): Logbook & { nameOf(deviceId: string): string | null } {
  const records = new Map<string, LoggedDevice & { log: GattLog }>();

  function recordOf(deviceId: string): LoggedDevice & { log: GattLog } {
    const record = records.get(deviceId) ?? { deviceId, name: null, log: createGattLog() };
    record.name = nearby.get(deviceId)?.name ?? record.name;
    records.set(deviceId, record);
    return record;
  }

  const announceChange = (): void => store.setState(({ logVersion }) => ({ logVersion: logVersion + 1 }));

  async function share(deviceId: string): Promise<void> {
    const record = recordOf(deviceId);
    const pause = (): Promise<void> => new Promise((resolve) => clock.after(0, resolve));
    const csv = await logToCsv(deviceId, record.log, pause);
    const wasWiped = wipe.isUnderWay() || records.get(deviceId) !== record;
    if (!wasWiped) await phone.exports.shareCsv('gatt-log.csv', csv);
  }

  return {
    logOf: (deviceId) => recordOf(deviceId).log,
    nameOf: (deviceId) => recordOf(deviceId).name,
    loggedDevices: () => [...records.values()].filter(({ log }) => log.size() > 0),
    clearLog(deviceId) {
      recordOf(deviceId).log.clear();
      announceChange();
    },
    async exportLog(deviceId) {
      if (!mayExport() || store.getState().isExporting) return;
      store.setState({ isExporting: true });
      await problems.attempt('The log was not exported.', share(deviceId));
      store.setState({ isExporting: false });
    },
    forgetLogs() {
      records.clear();
      announceChange();
    },
  };
}
