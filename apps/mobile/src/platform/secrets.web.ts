import type * as Phone from './secrets';

export const secrets: typeof Phone.secrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  erase: async (key) => localStorage.removeItem(key),
};
