import type { Uuid } from '@/types/ble';

export interface AdStructure {
  type: number;
  data: Uint8Array;
}

export interface ManufacturerData {
  companyId: number;
  /** What follows the two company bytes. */
  data: Uint8Array;
}

export interface ServiceData {
  uuid: Uuid;
  data: Uint8Array;
}

/** What one advertising payload says. Lists keep the payload's order and its repeats. */
export interface Advert {
  structures: AdStructure[];
  name: string | null;
  txPower: number | null;
  appearance: number | null;
  serviceUuids: Uuid[];
  serviceData: ServiceData[];
  manufacturerData: ManufacturerData[];
}
