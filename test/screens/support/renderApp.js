import {
  cleanup,
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { App } from '../../../src/App';
import { useAppStore } from '../../../src/hooks/appStore';
import { dismissToast } from '../../../src/hooks/toastStore';
import { registerCleanup } from '../../support/cleanup';

configure({ asyncUtilTimeout: 20_000 });

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Mounts the whole app under React Native's Jest preset, as on a first launch. */
export function launchApp(device) {
  render(<App device={device} />);
  // The native view reports the insets on a phone; the provider waits for them.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: SAFE_AREA,
  });
  registerCleanup(() => {
    cleanup();
    dismissToast();
    useAppStore.setState(useAppStore.getInitialState());
  });
}

/** Mounts the result of `createTestApp` past onboarding and waits for Home. */
export async function renderHome({ device, services }) {
  await services.settings.setSetting('hasCompletedOnboarding', true);
  launchApp(device);
  await screen.findByLabelText('Main');
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function openTab(name) {
  const tabBar = within(await screen.findByLabelText('Main'));
  await fireEventAsync.press(tabBar.getByRole('tab', { name }));
}

/** Selects an underline tab or a chip. */
export async function selectOption(name) {
  const [option] = await screen.findAllByRole('tab', { name });
  await fireEventAsync.press(option);
}
