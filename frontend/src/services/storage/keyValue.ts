import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './types';
import { withMemory } from './withMemory';

export const keyValue: KeyValueStore = withMemory<string>(
  {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
    keys: () => AsyncStorage.getAllKeys(),
  },
  { assumeMissing: 'ifLikely' },
);
