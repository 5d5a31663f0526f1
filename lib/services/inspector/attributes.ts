import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/phone/clock';
import { toHex } from '@/lib/protocols/bytes';
import type {
  InspectorState,
  SubscriptionKind,
  TreeCharacteristic,
  TreeDescriptor,
} from '@/lib/stores/inspector';
import type { BleFailure, BleFailureCode, Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';
import { messageOf } from '@/utils/errors';

import { keepFactsRead } from './facts';
import type { NewLogEntry } from './log';
import { treeOf } from './tree';

/** Notifications can come far faster than a screen can or should be redrawn. */
const PUBLISH_AFTER_MS = 250;
/** These end the connection, and say nothing about the characteristic that reported them. */
const CONNECTION_FAILURES: BleFailureCode[] = ['disconnected', 'bluetoothOff', 'unauthorized'];

/** A failure is put in the store, by the attribute's path. */
export interface AttributeActions {
  read(characteristic: TreeCharacteristic): Promise<void>;
  readDescriptor(descriptor: TreeDescriptor): Promise<void>;
  /** Resolves to whether it worked. */
  write(
    characteristic: TreeCharacteristic,
    value: Uint8Array,
    kind: 'write' | 'writeWithoutResponse',
  ): Promise<boolean>;
}

/** The reads, writes and subscriptions of one connection. */
export interface Attributes extends AttributeActions {
  /** Starts or ends the subscription, to match the store. */
  applySubscription(characteristic: TreeCharacteristic): void;
  close(): void;
}

interface Parts {
  clock: Clock;
  store: StoreApi<InspectorState>;
  connection: Connection;
  addToLog(entry: NewLogEntry): void;
}

export function openAttributes({ clock, store, connection, addToLog }: Parts): Attributes {
  const services = treeOf(connection.services);
  const subscriptions = new Map<string, Cancel>();
  let isOpen = true;
  let unpublished: InspectorState['values'] = {};
  let cancelPublish: Cancel | null = null;

  function publish(): void {
    cancelPublish?.();
    cancelPublish = null;
    store.setState((old) => ({ values: { ...old.values, ...unpublished }, logVersion: old.logVersion + 1 }));
    unpublished = {};
  }

  function setValue(path: string, value: Uint8Array): void {
    if (!isOpen) return;
    unpublished[path] = value;
    cancelPublish ??= clock.after(PUBLISH_AFTER_MS, publish);
  }

  function setProblem(path: string, problem: string | undefined): void {
    if (isOpen) store.setState((old) => ({ problems: { ...old.problems, [path]: problem } }));
  }

  function log(
    { uuid, instance }: TreeCharacteristic,
    kind: NewLogEntry['kind'],
    value: Uint8Array | null,
    problem: string | null,
  ): void {
    addToLog({ at: clock.wall(), kind, charUuid: uuid, instance, bytes: value && toHex(value), problem });
  }

  async function attempt(
    path: string,
    work: Promise<Uint8Array | void>,
    onEnd?: (value: Uint8Array | null, problem: string | null) => void,
  ): Promise<boolean> {
    setProblem(path, undefined);
    const { value, problem } = await work.then(
      (result) => ({ value: result ?? null, problem: null }),
      (error: unknown) => ({ value: null, problem: messageOf(error) }),
    );
    if (value) setValue(path, value);
    if (problem !== null) setProblem(path, problem);
    onEnd?.(value, problem);
    publish();
    return problem === null;
  }

  function subscribe(characteristic: TreeCharacteristic, kind: SubscriptionKind): Cancel {
    const { key, path } = characteristic;
    function onValue(value: Uint8Array): void {
      clock.catchUp();
      log(characteristic, kind, value, null);
      setValue(path, value);
    }
    function onFailure({ code, message }: BleFailure): void {
      if (CONNECTION_FAILURES.includes(code)) return;
      store.setState((old) => ({ subscriptions: { ...old.subscriptions, [path]: undefined } }));
      setProblem(path, message);
    }
    setProblem(path, undefined);
    return connection.subscribe(key, kind, onValue, onFailure);
  }

  function applySubscription(characteristic: TreeCharacteristic): void {
    const { path } = characteristic;
    subscriptions.get(path)?.();
    subscriptions.delete(path);
    const kind = store.getState().subscriptions[path];
    if (kind) subscriptions.set(path, subscribe(characteristic, kind));
  }

  store.setState({ link: 'connected', mtu: connection.mtu, services, values: {} });
  services.flatMap(({ characteristics }) => characteristics).forEach(applySubscription);
  const stopReadingFacts = keepFactsRead(clock, connection, services, setValue);

  return {
    applySubscription,
    async read(target) {
      await attempt(target.path, connection.read(target.key), (value, problem) =>
        log(target, 'read', value, problem),
      );
    },
    async readDescriptor({ path, key }) {
      await attempt(path, connection.readDescriptor(key));
    },
    write: (target, value, kind) =>
      attempt(target.path, connection.write(target.key, value, kind), (_, problem) =>
        log(target, 'write', value, problem),
      ),
    close() {
      isOpen = false;
      stopReadingFacts();
      subscriptions.forEach((cancel) => cancel());
      publish();
    },
  };
}
