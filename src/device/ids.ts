// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v7 as createUuid } from 'uuid';
import type { IdGenerator } from '../types/device/system';

export const ids: IdGenerator = { createUuid: () => createUuid() };
