import { round } from 'es-toolkit';

import type { Bounds, Coordinates } from './types.ts';

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    getLongitudeScale(from) *
      getLongitudeScale(to) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The length of a degree of longitude, as a fraction of a degree of latitude. */
export function getLongitudeScale({ lat }: Coordinates): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The smallest box around a circle. It is cut off at the poles and at the 180th meridian. */
export function getBounds(center: Coordinates, radiusMiles: number): Bounds {
  const angle = radiusMiles / EARTH_RADIUS_MILES;
  const latitudeDelta = angle / RADIANS_PER_DEGREE;
  const sine = Math.sin(angle) / getLongitudeScale(center);
  const longitudeDelta = sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 360;
  return {
    south: Math.max(-90, center.lat - latitudeDelta),
    north: Math.min(90, center.lat + latitudeDelta),
    west: Math.max(-180, center.lng - longitudeDelta),
    east: Math.min(180, center.lng + longitudeDelta),
  };
}

/** Two decimals are about 1 km, which hides the user's address from the server. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: round(lat, 2), lng: round(lng, 2) };
}

export function formatDistance(miles: number): string {
  return `${miles < 10 ? Math.max(0.1, miles).toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}
