import { Appearance } from 'react-native';
import type { SystemUi } from '../types/device/system';

export const systemUi: SystemUi = {
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
