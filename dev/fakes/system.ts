import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../src/libs/emitter';
import type { Appearance } from '../../src/types/settings';

export function createFakeAppLifecycle() {
  const emitter = createEmitter<'foreground' | 'background'>();
  return { onStateChange: emitter.subscribe, emitState: emitter.emit };
}

export function createFakeConnectivity() {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    isOnline: async () => store.getState().isOnline,
    onChange: (listener: (isOnline: boolean) => void) =>
      store.subscribe(state => listener(state.isOnline)),
    setOnline: (isOnline: boolean) => store.setState({ isOnline }),
  };
}

export function createFakeBrightness() {
  const store = createStore(() => ({ isMaximized: false }));
  return {
    store,
    maximizeBrightness: async () => store.setState({ isMaximized: true }),
    restoreBrightness: async () => store.setState({ isMaximized: false }),
  };
}

export function createFakeBackgroundTask() {
  let registeredTask: (() => Promise<void>) | undefined;
  return {
    registerTask(task: () => Promise<void>) {
      registeredTask = task;
    },
    runTask: async () => registeredTask?.(),
  };
}

export function createFakeLinks() {
  const store = createStore<{ openedUrls: string[] }>(() => ({
    openedUrls: [],
  }));
  async function openUrl(url: string) {
    store.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
  }
  return { store, openUrl, openAppSettings: () => openUrl('app-settings:') };
}

export function createFakeSystemUi() {
  const store = createStore<{ appearance: Appearance }>(() => ({
    appearance: 'system',
  }));
  return {
    store,
    setAppearance: (appearance: Appearance) => store.setState({ appearance }),
  };
}
