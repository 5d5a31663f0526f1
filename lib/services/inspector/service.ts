import type { StoreApi } from 'zustand/vanilla';

import { CONNECT_TIMEOUT_MS } from '@/lib/ble/links';
import { toHex } from '@/lib/protocols/bytes';
import { type InspectorState, NOT_CONNECTED, createInspectorStore } from '@/lib/stores/inspector';
import type { Connection, GattCharacteristic, GattDescriptor } from '@/types/ble';
import type { Cancel } from '@/types/common';
import type { GattLogEntry } from '@/types/records';
import { messageOf } from '@/utils/errors';

import type { Core } from '../core';
import type { RewardsService } from '../rewards';
import { readFacts } from './facts';
import { type GattLog, createGattLog, logToCsv } from './log';

/** Notifications can come far faster than a screen can or should be redrawn. */
const PUBLISH_AFTER_MS = 250;

export interface InspectorService {
  store: StoreApi<InspectorState>;
  connect(deviceId: string): void;
  disconnect(): void;
  read(characteristic: GattCharacteristic): Promise<boolean>;
  readDescriptor(descriptor: GattDescriptor): Promise<boolean>;
  /** Like the reads, resolves to whether it worked; a failure is put in the store, by the attribute's key. */
  write(
    characteristic: GattCharacteristic,
    value: Uint8Array,
    kind: 'write' | 'writeWithoutResponse',
  ): Promise<boolean>;
  setSubscription(characteristic: GattCharacteristic, kind: 'notify' | 'indicate' | undefined): void;
  /** A device's log lasts until it is cleared or the app closes. */
  logOf(deviceId: string): GattLog;
  clearLog(deviceId: string): void;
  exportLog(deviceId: string): Promise<void>;
  forgetLogs(): void;
}

interface Visit {
  deviceId: string;
  connection: Connection | null;
  subscriptions: Map<number, Cancel>;
  close: Cancel;
}

export function createInspectorService(core: Core, rewards: RewardsService): InspectorService {
  const { clock, links, phone, problems } = core;
  const store = createInspectorStore();
  const logs = new Map<string, GattLog>();
  let visit: Visit | null = null;
  let unpublished: InspectorState['values'] = {};
  let cancelPublish: Cancel | null = null;

  function logOf(deviceId: string): GattLog {
    const log = logs.get(deviceId) ?? createGattLog();
    logs.set(deviceId, log);
    return log;
  }

  function publish(): void {
    cancelPublish?.();
    cancelPublish = null;
    store.setState((old) => ({ values: { ...old.values, ...unpublished }, logVersion: old.logVersion + 1 }));
    unpublished = {};
  }

  function record({ key, uuid }: GattCharacteristic, kind: GattLogEntry['kind'], value: Uint8Array): void {
    if (!visit) return;
    const { deviceId } = visit;
    const entry = { deviceId, charUuid: uuid, kind, at: clock.catchUp(), bytes: toHex(value) };
    logOf(deviceId).add(entry, rewards.store.getState().toolsUnlocked);
    if (kind !== 'write') unpublished[key] = value;
    cancelPublish ??= clock.after(PUBLISH_AFTER_MS, publish);
  }

  const setProblem = (key: number, problem: string | undefined): void =>
    store.setState((old) => ({ problems: { ...old.problems, [key]: problem } }));

  async function attempt<T>(
    key: number,
    work: (c: Connection) => Promise<T>,
    keep: (result: T) => void,
  ): Promise<boolean> {
    const current = visit;
    if (!current?.connection) return false;
    setProblem(key, undefined);
    try {
      const result = await work(current.connection);
      if (visit === current) keep(result);
      publish();
      return true;
    } catch (error) {
      if (visit === current) setProblem(key, messageOf(error));
      return false;
    }
  }

  function disconnect(problem: string | null = null): void {
    if (!visit) return;
    const { subscriptions, close } = visit;
    visit = null;
    subscriptions.forEach((cancel) => cancel());
    close();
    publish();
    store.setState({ link: 'disconnected', problem, subscriptions: {} });
  }

  function connect(deviceId: string): void {
    disconnect();
    store.setState(NOT_CONNECTED);
    const { ready, close } = links.open(deviceId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
      onDisconnect: () => disconnect(),
    });
    const current: Visit = { deviceId, connection: null, subscriptions: new Map(), close };
    visit = current;
    ready.then(
      async (connection) => {
        if (visit !== current) return;
        current.connection = connection;
        store.setState({ link: 'connected', mtu: connection.mtu, services: connection.services });
        const facts = await readFacts(connection);
        if (visit === current) store.setState({ facts });
      },
      (error: unknown) => visit === current && disconnect(messageOf(error)),
    );
  }

  function setSubscription(
    characteristic: GattCharacteristic,
    kind: 'notify' | 'indicate' | undefined,
  ): void {
    if (!visit?.connection) return;
    const { key } = characteristic;
    visit.subscriptions.get(key)?.();
    visit.subscriptions.delete(key);
    store.setState((old) => ({ subscriptions: { ...old.subscriptions, [key]: kind } }));
    if (!kind) return;
    setProblem(key, undefined);
    const onFailure = (failure: Error): void => {
      setSubscription(characteristic, undefined);
      setProblem(key, failure.message);
    };
    const onValue = (value: Uint8Array): void => record(characteristic, kind, value);
    visit.subscriptions.set(key, visit.connection.subscribe(key, kind, onValue, onFailure));
  }

  return {
    store,
    connect,
    disconnect: () => disconnect(),
    read: (target) =>
      attempt(
        target.key,
        (c) => c.read(target.key),
        (value) => record(target, 'read', value),
      ),
    readDescriptor: ({ key }) =>
      attempt(
        key,
        (c) => c.readDescriptor(key),
        (value) => (unpublished[key] = value),
      ),
    write: (target, value, kind) =>
      attempt(
        target.key,
        (c) => c.write(target.key, value, kind),
        () => record(target, 'write', value),
      ),
    setSubscription,
    logOf,
    clearLog(deviceId) {
      logOf(deviceId).clear();
      publish();
    },
    async exportLog(deviceId) {
      if (!rewards.store.getState().toolsUnlocked) return;
      await problems.attempt(
        'The log was not exported.',
        phone.exports.shareCsv('gatt-log.csv', logToCsv(logOf(deviceId))),
      );
    },
    forgetLogs: () => logs.clear(),
  };
}
