import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { guardDroppedKeys } from './guardDroppedKeys';
import type { KeyValueStorage } from './KeyValueStorage';

export const phoneStorage: KeyValueStorage =
  Platform.OS === 'ios' ? guardDroppedKeys(AsyncStorage) : AsyncStorage;
