import { fromBase64, toBase64 } from '@/lib/protocols/bytes';
import type { TestDevice } from './bleHarness';

const ATT_CODES = { readNotPermitted: 2, writeNotPermitted: 3, insufficientAuthentication: 5 };
export const CODE = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  disconnected: 201,
  alreadyConnected: 203,
  deviceNotFound: 204,
  notConnected: 205,
  writeFailed: 401,
  readFailed: 402,
  characteristicNotFound: 404,
  cannotMonitor: 403,
};

/** Errors cross to JavaScript as JSON in a string. */
export function nativeError(errorCode: number, more = {}) {
  const blank = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null };
  return new Error(JSON.stringify({ errorCode, ...blank, ...more }));
}

/** The attribute half of the native module. Attributes get new ids at each discovery and lose them with the link. */
export function createFakeGatt(os: string, emit: (event: string, body: unknown) => void) {
  const attributes = new Map();
  const monitors = new Map();
  let lastId = 0;

  function register(deviceID: string, parentId: number | null, source) {
    const id = ++lastId;
    attributes.set(id, { id, deviceID, parentId, source });
    for (const child of source.characteristics ?? source.descriptors ?? []) register(deviceID, id, child);
  }

  function describe({ id, deviceID, source }) {
    const has = (property) => source.properties?.includes(property) ?? false;
    return {
      id,
      deviceID,
      uuid: source.uuid,
      isReadable: has('read'),
      isWritableWithResponse: has('write'),
      isWritableWithoutResponse: has('writeWithoutResponse'),
      isNotifiable: has('notify'),
      isIndicatable: has('indicate'),
      value: source.value ? toBase64(source.value) : null,
    };
  }

  const list = (matches) => [...attributes.values()].filter(matches).map(describe);
  const childrenOf = (id) => list(({ parentId }) => parentId === id);

  function find(id: number, failedCode?: number) {
    const attribute = attributes.get(id);
    if (!attribute) throw nativeError(CODE.characteristicNotFound);
    const { refusal } = attribute.source;
    if (failedCode && refusal) throw nativeError(failedCode, { attErrorCode: ATT_CODES[refusal] });
    return attribute;
  }

  /** Android rejects the monitor's promise. iOS sends the error as an event, then rejects with "cancelled". */
  function failMonitor(transactionId: string, error: Error) {
    const { reject } = monitors.get(transactionId);
    monitors.delete(transactionId);
    if (os === 'ios') emit('ReadEvent', [error.message, null, transactionId]);
    reject(os === 'ios' ? nativeError(CODE.cancelled) : error);
  }

  return {
    monitors,
    discover(deviceId: string, device: TestDevice) {
      for (const service of device.services ?? []) register(deviceId, null, service);
    },
    forget(deviceId: string) {
      for (const [id, { deviceID }] of attributes) if (deviceID === deviceId) attributes.delete(id);
      for (const [transactionId, { attribute }] of monitors) {
        if (attribute.deviceID === deviceId) failMonitor(transactionId, nativeError(CODE.disconnected));
      }
    },
    notify(deviceId: string, uuid: string, value: Uint8Array) {
      for (const [transactionId, { attribute }] of monitors) {
        if (attribute.deviceID !== deviceId || attribute.source.uuid !== uuid) continue;
        emit('ReadEvent', [null, { ...describe(attribute), value: toBase64(value) }, transactionId]);
      }
    },
    methods: {
      servicesForDevice: (deviceId) =>
        list(({ deviceID, parentId }) => deviceID === deviceId && parentId === null),
      characteristicsForService: childrenOf,
      descriptorsForCharacteristic: childrenOf,
      readCharacteristic: (id) => describe(find(id, CODE.readFailed)),
      readDescriptor: (id) => describe(find(id)),
      writeCharacteristic(id, base64, withResponse) {
        const attribute = find(id, withResponse ? CODE.writeFailed : undefined);
        if (!attribute.source.refusal) attribute.source.value = fromBase64(base64);
        return describe(attribute);
      },
      monitorCharacteristic: (id, transactionId, subscriptionType) =>
        new Promise((_, reject) => {
          const attribute = find(id);
          // RxAndroidBle shares one kind of subscription, and refuses the other beside it.
          const isConflict = [...monitors.values()].some(
            (other) => other.attribute === attribute && other.subscriptionType !== subscriptionType,
          );
          if (os === 'android' && isConflict) throw nativeError(CODE.cannotMonitor);
          monitors.set(transactionId, { attribute, subscriptionType, reject });
          const { isNotifiable, isIndicatable } = describe(attribute);
          if (!isNotifiable && !isIndicatable) failMonitor(transactionId, nativeError(CODE.cannotMonitor));
        }),
      cancelTransaction(transactionId) {
        monitors.get(transactionId)?.reject(nativeError(CODE.cancelled));
        monitors.delete(transactionId);
      },
    },
  };
}
