import type { Uuid } from '@/types/ble';
import { ATTRIBUTE_NAMES } from './attributeNames';
import { COMPANY_NAMES } from './companyNames';
import { hexNumber } from './wording';

export function companyName(id: number): string | null {
  return COMPANY_NAMES.get(id) ?? null;
}

/** The company's name, or its number in hex. */
export function companyLabel(id: number): string {
  return companyName(id) ?? hexNumber(id, 4);
}

/** The name of a common service, characteristic or descriptor. */
export function attributeName(uuid: Uuid): string | null {
  return ATTRIBUTE_NAMES.get(uuid) ?? null;
}
