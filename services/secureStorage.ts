import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from './storage';

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

/** iOS can launch an app in advance while the phone is locked, when the default class is unreadable. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
};
