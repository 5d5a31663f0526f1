import type { AdvertFields } from '@/lib/protocols/advert';
import type { Pairing } from '@/lib/simulator/gadget';
import type { BleClient, GattProperty, Uuid } from '@/types/ble';

type Refusal = 'readNotPermitted' | 'writeNotPermitted' | 'insufficientAuthentication';

export interface TestCharacteristic {
  uuid: Uuid;
  properties: GattProperty[];
  value?: Uint8Array;
  /** How the device answers every read and write. */
  refusal?: Refusal;
  descriptors?: { uuid: Uuid; value: Uint8Array }[];
}

export interface TestDevice {
  address: string;
  advert: AdvertFields;
  /** A device without services is not connectable. */
  services?: { uuid: Uuid; characteristics: TestCharacteristic[] }[];
  extended?: boolean;
  fault?: 'hangsUpAtOnce' | 'neverAnswers';
  /** With link `le`, its maker's app holds a connection to it. */
  pairing?: Pairing;
}

/** A BleClient with the world around it. Bluetooth starts on, with every permission granted. */
export interface BleHarness {
  client: BleClient;
  /** Puts a device in range, advertising several times a second. Returns the id that this phone gives it. */
  place(device: TestDevice): string;
  /** Switches a device off, which also drops its connection, or back on. */
  setPowered(deviceId: string, powered: boolean): void;
  /** Gives a device another address. */
  moveTo(deviceId: string, address: string): void;
  setBluetooth(on: boolean): void;
  notify(deviceId: string, characteristicUuid: Uuid, value: Uint8Array): void;
  /** Whether this app holds a connection to it. */
  isConnected(deviceId: string): boolean;
  pass(durationMs: number): Promise<void>;
}
