import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Storage } from '@/types/storage';

export const expoStorage: Storage = {
  openSqlFile: () => openDatabaseAsync('bluetooth-finder.db'),
  keyValue: AsyncStorage,
  newId: randomUUID,
};
