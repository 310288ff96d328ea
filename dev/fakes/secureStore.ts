import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { SecureStore } from '../../src/types/device/signIn';

export function createFakeSecureStore() {
  const store = createStore<{ secrets: Record<string, string> }>(() => ({
    secrets: {},
  }));
  const secureStore: SecureStore = {
    getSecret: async key => store.getState().secrets[key] ?? null,
    setSecret: async (key, secret) =>
      store.setState(({ secrets }) => ({
        secrets: { ...secrets, [key]: secret },
      })),
    deleteSecret: async key =>
      store.setState(({ secrets }) => ({ secrets: omit(secrets, [key]) })),
  };
  return { ...secureStore, store };
}
