import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../types/device/system';

export const splashScreen: SplashScreen = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
