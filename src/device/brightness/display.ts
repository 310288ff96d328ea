import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type { Display } from './createBrightness';

/** The window's own level needs no permission. It is -1 while it follows the system. */
const androidWindow: Display = {
  getLevel: () => ScreenBrightness.getAppBrightness(),
  setLevel: level => ScreenBrightness.setAppBrightness(level),
};

const iosScreen: Display = {
  getLevel: () => ScreenBrightness.getBrightness(),
  setLevel: level => ScreenBrightness.setBrightness(level),
};

export const display = Platform.OS === 'android' ? androidWindow : iosScreen;
