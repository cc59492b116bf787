import { Platform } from 'react-native';

import type { Health } from '../services/health.ts';
import { createHealthConnect } from './health-connect.ts';
import { createHealthKit } from './health-kit.ts';

export function createHealth(): Health {
  return Platform.OS === 'ios' ? createHealthKit() : createHealthConnect();
}
