import { withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../services/location.ts';

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 15_000;

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: async () => (await getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
    async getPosition() {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await withTimeout(
          () => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
          POSITION_TIMEOUT_MS,
        ));
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
