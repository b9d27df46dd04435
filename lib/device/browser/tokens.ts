import type { TokenVault } from '../device';

const KEY = 'gatetally.token';

export const tokens: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)),
  onChange: (listener) => {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
