import { Linking } from 'react-native';
import type { Links } from '../types/device/system';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
