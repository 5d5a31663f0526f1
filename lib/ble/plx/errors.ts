import { BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import { bleFailure } from '@/lib/ble/failure';
import type { BleFailure, BleFailureCode } from '@/types/ble';
import { messageOf } from '@/utils/errors';

type CodeTable = Partial<Record<number, BleFailureCode>>;

/** Android's own status for pairing that failed or was declined. */
const ANDROID_AUTHENTICATION_FAILED = 137;

const RADIO_FAILURES: CodeTable = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothResetting]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const LINK_FAILURES: CodeTable = {
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.OperationCancelled]: 'cancelled',
};

/** Android reports any low status as an ATT code, so a link timeout (8) would pass for a refusal. */
const ERRORS_WITH_ATT_CODE = [
  BleErrorCode.CharacteristicReadFailed,
  BleErrorCode.CharacteristicWriteFailed,
  BleErrorCode.CharacteristicNotifyChangeFailed,
  BleErrorCode.DescriptorReadFailed,
  BleErrorCode.DescriptorWriteFailed,
];

const REFUSALS: CodeTable = {
  [BleATTErrorCode.ReadNotPermitted]: 'readNotPermitted',
  [BleATTErrorCode.WriteNotPermitted]: 'writeNotPermitted',
  [BleATTErrorCode.InsufficientAuthentication]: 'insufficientAuthentication',
  [BleATTErrorCode.InsufficientAuthorization]: 'insufficientAuthorization',
  [BleATTErrorCode.InsufficientEncryption]: 'insufficientEncryption',
  [BleATTErrorCode.InsufficientEncryptionKeySize]: 'insufficientEncryption',
  [BleATTErrorCode.InvalidAttributeValueLength]: 'invalidLength',
  [ANDROID_AUTHENTICATION_FAILED]: 'insufficientAuthentication',
};

function radioFailure(error: unknown): BleFailureCode | undefined {
  if (!(error instanceof BleError)) return undefined;
  // A missing BLUETOOTH_CONNECT permission has no code of its own.
  return error.reason?.includes('SecurityException') ? 'unauthorized' : RADIO_FAILURES[error.errorCode];
}

export function toScanFailure(error: unknown): BleFailure {
  return bleFailure(radioFailure(error) ?? 'scanFailed');
}

export function toConnectFailure(error: unknown): BleFailure {
  const isUnknown = error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotFound;
  return bleFailure(radioFailure(error) ?? (isUnknown ? 'unknownDevice' : 'connectFailed'));
}

export function toGattFailure(error: unknown): BleFailure {
  if (!(error instanceof BleError)) return bleFailure('other', messageOf(error));
  const status = ERRORS_WITH_ATT_CODE.includes(error.errorCode)
    ? (error.attErrorCode ?? error.androidErrorCode ?? null)
    : null;
  const refusal = status === null ? undefined : REFUSALS[status];
  const code = radioFailure(error) ?? LINK_FAILURES[error.errorCode] ?? refusal;
  if (code) return bleFailure(code);
  return bleFailure('other', status === null ? error.message : `the device answered with error ${status}`);
}
