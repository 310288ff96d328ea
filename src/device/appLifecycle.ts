import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../types/device/system';

/** "inactive" counts as background, because iOS ignores brightness changes after it. */
function getLifecycleState(status: AppStateStatus) {
  return status === 'active' ? 'foreground' : 'background';
}

export const appLifecycle: AppLifecycle = {
  onStateChange(listener) {
    let previousState = getLifecycleState(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const state = getLifecycleState(status);
      if (state !== previousState) {
        previousState = state;
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
