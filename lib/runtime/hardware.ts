import { createPlxClient } from '@/lib/ble/plx/client';
import { expoStorage } from '@/lib/db/storage';
import { createNativePhone } from '@/lib/phone/native/phone';
import type { Hardware } from '@/lib/services/app';

export function createHardware(): Hardware {
  const phone = createNativePhone();
  return { phone, ble: createPlxClient(phone.system), storage: expoStorage };
}
