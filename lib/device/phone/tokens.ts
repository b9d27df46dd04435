import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../device';

const KEY = 'gatetally.token';

// The default level cannot be read while the phone is locked, which is when background sending runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    token
      ? SecureStore.setItemAsync(KEY, token, OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
