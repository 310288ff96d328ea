import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../package.json';
import {
  parseBuildSettings,
  type PhoneBuildSettings,
} from './parseBuildSettings';

export function loadBuildSettings(): PhoneBuildSettings {
  return parseBuildSettings(Config, {
    appVersion: version,
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  });
}
