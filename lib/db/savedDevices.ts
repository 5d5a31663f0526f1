import type { SavedDevice } from '@/types/records';

import { type Database, type RowOf, upsert } from './database';

export async function listSavedDevices(db: Database): Promise<SavedDevice[]> {
  const rows = await db.read<RowOf<SavedDevice>>('SELECT * FROM saved_devices ORDER BY createdAt, rowid');
  return rows.map((row) => ({
    ...row,
    serviceUuids: JSON.parse(row.serviceUuids) as string[],
    serviceDataUuids: JSON.parse(row.serviceDataUuids) as string[],
    connectable: row.connectable === 1,
  }));
}

/** Searches made before the device was saved become its own, so its last find is known from the start. */
export function putSavedDevice(db: Database, device: Omit<SavedDevice, 'lastFoundAt'>): Promise<void> {
  const { id, deviceId } = device;
  return db.write([
    upsert('saved_devices', 'id', {
      ...device,
      serviceUuids: JSON.stringify(device.serviceUuids),
      serviceDataUuids: JSON.stringify(device.serviceDataUuids),
    }),
    [
      'UPDATE search_sessions SET savedDeviceId = ? WHERE deviceId = ? AND savedDeviceId IS NULL',
      id,
      deviceId,
    ],
    [
      `UPDATE saved_devices SET lastFoundAt = (
         SELECT MAX(endedAt) FROM search_sessions WHERE savedDeviceId = saved_devices.id AND outcome = 'found'
       ) WHERE id = ? AND lastFoundAt IS NULL`,
      id,
    ],
  ]);
}

export function deleteSavedDevice(db: Database, id: string): Promise<void> {
  return db.write([['DELETE FROM saved_devices WHERE id = ?', id]]);
}
