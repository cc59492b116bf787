import type { LocationProvider } from '../../apps/mobile/src/services/location.ts';

export type FakeLocationProvider = LocationProvider;

export function createFakeLocationProvider(): FakeLocationProvider {
  return {};
}
