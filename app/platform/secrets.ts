import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/shared/platform/Platform';

/** A till's credentials must not follow a backup onto another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: key => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
