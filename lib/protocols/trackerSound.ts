import type { GattCharacteristic, GattService, Uuid } from '@/types/ble';
import { findCharacteristic } from './gatt';
import { uint16LeAt } from './numbers';
import { fullUuid } from './uuid';

/** How to make a connected tag ring. `start` and `stop` are written with response. */
export interface SoundCommand {
  characteristic: GattCharacteristic;
  start: Uint8Array;
  /** Null when the tag stops by itself. */
  stop: Uint8Array | null;
  /** The tag ignores a command until its characteristic is subscribed to. */
  subscribeFirst: boolean;
  /** The tag drops the connection once it has taken the command. */
  hangsUpOnSuccess: boolean;
  /** Whether a notified or indicated value says that the tag will not ring. */
  refusedBy(reply: Uint8Array): boolean;
}

interface SoundProfile extends Omit<SoundCommand, 'characteristic'> {
  serviceUuid: Uuid;
  characteristicUuid: Uuid;
}

const DULT_RESPONSE_OPCODE = 0x0302;
const DULT_SUCCESS = 0x0000;
const DULT_MIN_RESPONSE_BYTES = 4;

const AIRTAG: SoundProfile = {
  serviceUuid: '7dfc9000-7d1c-4951-86aa-8d9728f8d66c',
  characteristicUuid: '7dfc9001-7d1c-4951-86aa-8d9728f8d66c',
  start: Uint8Array.of(0xaf),
  stop: null,
  subscribeFirst: false,
  hangsUpOnSuccess: true,
  refusedBy: () => false,
};

const DULT: SoundProfile = {
  serviceUuid: '15190001-12f4-c226-88ed-2ac5579f2a85',
  characteristicUuid: '8e0c0001-1d68-fb92-bf61-48377421680e',
  start: Uint8Array.of(0x00, 0x03),
  stop: Uint8Array.of(0x01, 0x03),
  subscribeFirst: true,
  hangsUpOnSuccess: false,
  refusedBy: isDultRefusal,
};

const FIND_MY_ACCESSORY: SoundProfile = {
  serviceUuid: fullUuid(0xfd44),
  characteristicUuid: '4f860003-943b-49ef-bed4-2f730304427a',
  start: Uint8Array.of(0x01, 0x00, 0x03),
  stop: Uint8Array.of(0x01, 0x01, 0x03),
  subscribeFirst: true,
  hangsUpOnSuccess: false,
  refusedBy: () => false,
};

const PEBBLEBEE: SoundProfile = {
  serviceUuid: fullUuid(0xfa25),
  characteristicUuid: fullUuid(0x2c02),
  start: Uint8Array.of(0x01),
  stop: Uint8Array.of(0x02),
  subscribeFirst: false,
  hangsUpOnSuccess: false,
  refusedBy: () => false,
};

/** Chosen by the services that the tag turns out to have, whatever its advert suggested. */
export function findSoundCommand(services: GattService[]): SoundCommand | null {
  for (const { serviceUuid, characteristicUuid, ...command } of [
    AIRTAG,
    DULT,
    FIND_MY_ACCESSORY,
    PEBBLEBEE,
  ]) {
    const characteristic = findCharacteristic(services, serviceUuid, characteristicUuid);
    if (characteristic) return { characteristic, ...command };
  }
  return null;
}

/** The status ends the response, whether or not the tag repeats the command's opcode before it. */
function isDultRefusal(reply: Uint8Array): boolean {
  return (
    reply.length >= DULT_MIN_RESPONSE_BYTES &&
    uint16LeAt(reply, 0) === DULT_RESPONSE_OPCODE &&
    uint16LeAt(reply, reply.length - 2) !== DULT_SUCCESS
  );
}
