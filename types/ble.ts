import type { Cancel } from './common';

/** Every UUID in the app is lower case and 128 bits long. */
export type Uuid = string;

export type RadioState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** One advertisement as it arrived. Decoding is left to whoever needs it, since most packets repeat. */
export interface Packet {
  deviceId: string;
  /** As reported, so it may be 127 ("unavailable"). */
  rssi: number;
  connectable: boolean;
  /** The advertising structures, in base64. On iOS they are rebuilt from the fields that iOS hands over. */
  payload: string;
  /** The name that the system remembers for this device, from pairing or an earlier connection. */
  cachedName: string | null;
}

/** A packet passes a list of filters if it passes any one. iOS obeys `serviceUuid` filters only. */
export type ScanFilter =
  | { by: 'address'; address: string }
  | { by: 'name'; name: string }
  | { by: 'manufacturer'; manufacturerId: number }
  | { by: 'serviceUuid'; uuid: Uuid }
  | { by: 'serviceData'; uuid: Uuid };

export interface ScanRequest {
  /** Empty for every device. */
  filters: ScanFilter[];
  mode: 'lowLatency' | 'balanced';
  onPacket(packet: Packet): void;
  /** A failure ends the scan. */
  onFailure(failure: BleFailure): void;
}

export type BleFailureCode =
  | 'bluetoothOff'
  | 'unauthorized'
  | 'locationOff'
  | 'scanFailed'
  | 'connectFailed'
  | 'disconnected'
  | 'cancelled'
  | 'readNotPermitted'
  | 'writeNotPermitted'
  | 'insufficientAuthentication'
  | 'insufficientAuthorization'
  | 'insufficientEncryption'
  | 'invalidLength'
  | 'other';

/** What every BleClient call fails with. Its message is fit to show. */
export interface BleFailure extends Error {
  code: BleFailureCode;
}

export type GattProperty = 'read' | 'write' | 'writeWithoutResponse' | 'notify' | 'indicate';

/** `key` tells apart attributes that share a UUID, and holds for one connection. */
export interface GattDescriptor {
  key: number;
  uuid: Uuid;
}

export interface GattCharacteristic {
  key: number;
  uuid: Uuid;
  properties: GattProperty[];
  descriptors: GattDescriptor[];
}

export interface GattService {
  key: number;
  uuid: Uuid;
  characteristics: GattCharacteristic[];
}

export interface Connection {
  mtu: number;
  services: GattService[];
  read(characteristicKey: number): Promise<Uint8Array>;
  readDescriptor(descriptorKey: number): Promise<Uint8Array>;
  write(characteristicKey: number, value: Uint8Array, kind: 'write' | 'writeWithoutResponse'): Promise<void>;
  /** `onFailure` ends the subscription. It is called just before `onDisconnect`, but not for a cancel. */
  subscribe(
    characteristicKey: number,
    kind: 'notify' | 'indicate',
    onValue: (value: Uint8Array) => void,
    onFailure: (failure: BleFailure) => void,
  ): Cancel;
  readRssi(): Promise<number>;
}

export interface ConnectRequest {
  /** Null waits until the device turns up, however long that takes. */
  timeoutMs: number | null;
  /** Called once if an established connection drops. It is not called for `close`. */
  onDisconnect(): void;
}

export interface ConnectAttempt {
  /** Resolves once services are discovered. Rejects with `cancelled` if closed first. */
  ready: Promise<Connection>;
  /** Gives up the attempt or ends the connection. */
  close: Cancel;
}

/** The radio. Phones use react-native-ble-plx; the browser and the tests use the simulator. */
export interface BleClient {
  /** Reports the current state soon, then each change. The first call makes iOS ask for permission. */
  onRadioState(listener: (state: RadioState) => void): Cancel;
  /** Never rejects: failures go to the request. The caller stops one scan before starting the next. */
  startScan(request: ScanRequest): Promise<void>;
  /** Never rejects. No packet or failure is delivered after the call. */
  stopScan(): Promise<void>;
  /** At most one attempt per device may be open at a time; a new one may follow `close` at once. */
  connect(deviceId: string, request: ConnectRequest): ConnectAttempt;
}
