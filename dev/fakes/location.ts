import type { Coordinates } from '@alpha-gal/domain';

import type { LocationPermission, LocationProvider } from '../../apps/mobile/src/services/location.ts';

const DOWNTOWN_NASHVILLE = { lat: 36.1627, lng: -86.7816 };

export type FakeLocationProvider = LocationProvider & {
  permission: LocationPermission;
  /** The user's answer to the prompt. */
  promptAnswer: LocationPermission;
  /** Null when the device has no position. */
  position: Coordinates | null;
};

export function createFakeLocationProvider(): FakeLocationProvider {
  const location: FakeLocationProvider = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    position: DOWNTOWN_NASHVILLE,
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = location.promptAnswer;
      return location.permission;
    },
    async getPosition() {
      if (!location.position) throw new Error('No position is available');
      return { ...location.position };
    },
  };
  return location;
}
