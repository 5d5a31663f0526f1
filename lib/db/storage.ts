import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Storage } from '@/types/storage';

import { inPlainWords } from './failures';

export const expoStorage: Storage = {
  openSqlFile: () => inPlainWords(() => openDatabaseAsync('bluetooth-finder.db')),
  keyValue: AsyncStorage,
  newId: randomUUID,
};
