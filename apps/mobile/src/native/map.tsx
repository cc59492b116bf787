import type { MapRenderer } from '../services/map.ts';

export function createMapRenderer(): MapRenderer {
  return {};
}
