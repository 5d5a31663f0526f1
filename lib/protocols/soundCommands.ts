import type { GattCharacteristic, GattService, Uuid } from '@/types/ble';
import { CHARACTERISTIC, SERVICE, findCharacteristic } from './gatt';
import { uint16LeAt } from './numbers';
import { fullUuid } from './uuid';

/** What a device reports about a sound that it was asked for. Null for any other value. */
export type SoundReply = 'refused' | 'finished' | null;

/** How to make a connected device ring. */
export interface SoundCommand {
  serviceUuid: Uuid;
  characteristicUuid: Uuid;
  start: Uint8Array;
  /** Null when the device cannot be stopped, and stops by itself. */
  stop: Uint8Array | null;
  /** Present when the device ignores commands until the characteristic is subscribed to. */
  parseReply?(reply: Uint8Array): SoundReply;
  /** The device disconnects once it has taken the command, possibly before it acknowledges the write. */
  disconnectsOnSuccess?: boolean;
}

const DULT_OPCODE = { response: 0x0302, soundCompleted: 0x0303 };
const DULT_SUCCESS = 0x0000;
const DULT_MIN_RESPONSE_BYTES = 4;
const ALERT_LEVEL = { off: 0, high: 2 };

export const IMMEDIATE_ALERT: SoundCommand = {
  serviceUuid: SERVICE.immediateAlert,
  characteristicUuid: CHARACTERISTIC.alertLevel,
  start: Uint8Array.of(ALERT_LEVEL.high),
  stop: Uint8Array.of(ALERT_LEVEL.off),
};

export const AIRTAG_SOUND: SoundCommand = {
  serviceUuid: '7dfc9000-7d1c-4951-86aa-8d9728f8d66c',
  characteristicUuid: '7dfc9001-7d1c-4951-86aa-8d9728f8d66c',
  start: Uint8Array.of(0xaf),
  stop: null,
  disconnectsOnSuccess: true,
};

/** DULT is the IETF draft "Detecting Unwanted Location Trackers". */
export const DULT_SOUND: SoundCommand = {
  serviceUuid: '15190001-12f4-c226-88ed-2ac5579f2a85',
  characteristicUuid: '8e0c0001-1d68-fb92-bf61-48377421680e',
  start: Uint8Array.of(0x00, 0x03),
  stop: Uint8Array.of(0x01, 0x03),
  parseReply: parseDultReply,
};

export const FIND_MY_SOUND: SoundCommand = {
  serviceUuid: fullUuid(0xfd44),
  characteristicUuid: '4f860003-943b-49ef-bed4-2f730304427a',
  start: Uint8Array.of(0x01, 0x00, 0x03),
  stop: Uint8Array.of(0x01, 0x01, 0x03),
  // It needs the subscription, but what its replies mean is not published.
  parseReply: () => null,
};

export const PEBBLEBEE_SOUND: SoundCommand = {
  serviceUuid: fullUuid(0xfa25),
  characteristicUuid: fullUuid(0x2c02),
  start: Uint8Array.of(0x01),
  stop: Uint8Array.of(0x02),
};

/** The first of the commands whose characteristic the device has. */
export function findSoundCommand(
  services: GattService[],
  commands: SoundCommand[],
): { command: SoundCommand; characteristic: GattCharacteristic } | null {
  for (const command of commands) {
    const characteristic = findCharacteristic(services, command.serviceUuid, command.characteristicUuid);
    if (characteristic) return { command, characteristic };
  }
  return null;
}

function parseDultReply(reply: Uint8Array): SoundReply {
  const opcode = uint16LeAt(reply, 0);
  if (opcode === DULT_OPCODE.soundCompleted) return 'finished';
  if (opcode !== DULT_OPCODE.response || reply.length < DULT_MIN_RESPONSE_BYTES) return null;
  // The status comes last, whether or not the tag repeats the command's opcode before it.
  return uint16LeAt(reply, reply.length - 2) === DULT_SUCCESS ? null : 'refused';
}
