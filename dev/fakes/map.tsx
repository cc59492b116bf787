import type { MapRenderer } from '../../apps/mobile/src/services/map.ts';

export type FakeMapRenderer = MapRenderer;

export function createFakeMapRenderer(): FakeMapRenderer {
  return {};
}
