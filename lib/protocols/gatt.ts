import type { GattCharacteristic, GattService, Uuid } from '@/types/ble';
import { fullUuid } from './uuid';

export const SERVICE = {
  heartRate: fullUuid(0x180d),
  battery: fullUuid(0x180f),
  deviceInformation: fullUuid(0x180a),
  immediateAlert: fullUuid(0x1802),
} as const;

export const CHARACTERISTIC = {
  heartRateMeasurement: fullUuid(0x2a37),
  batteryLevel: fullUuid(0x2a19),
  manufacturerName: fullUuid(0x2a29),
  modelNumber: fullUuid(0x2a24),
  firmwareRevision: fullUuid(0x2a26),
  alertLevel: fullUuid(0x2a06),
} as const;

export const DESCRIPTOR = {
  userDescription: fullUuid(0x2901),
  clientConfiguration: fullUuid(0x2902),
} as const;

/** The first match, looking through every service with that UUID. */
export function findCharacteristic(
  services: GattService[],
  serviceUuid: Uuid,
  characteristicUuid: Uuid,
): GattCharacteristic | null {
  return (
    services
      .filter((service) => service.uuid === serviceUuid)
      .flatMap((service) => service.characteristics)
      .find((characteristic) => characteristic.uuid === characteristicUuid) ?? null
  );
}
