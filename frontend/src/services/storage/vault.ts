import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Vault } from './types';
import { withMemory } from './withMemory';

// The default cannot be read on a locked iPhone, which would silence an escort in a pocket.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStore = withMemory<string>(
  {
    get: (key) => SecureStore.getItemAsync(key, options),
    set: (key, value) => SecureStore.setItemAsync(key, value, options),
    remove: (key) => SecureStore.deleteItemAsync(key, options),
  },
  { assumeMissing: 'never' },
);

export const vault: Vault = { ...secureStore, outlivesApp: Platform.OS === 'ios' };
