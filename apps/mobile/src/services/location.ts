import type { Coordinates } from '@alpha-gal/domain';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type LocationProvider = {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or no position arrives in time. */
  getPosition(): Promise<Coordinates>;
};
