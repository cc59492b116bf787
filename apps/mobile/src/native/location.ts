import type { LocationProvider } from '../services/location.ts';

export function createLocationProvider(): LocationProvider {
  return {};
}
