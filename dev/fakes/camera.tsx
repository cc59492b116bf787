import type { Camera } from '../../apps/mobile/src/services/camera.ts';

export type FakeCamera = Camera;

export function createFakeCamera(): FakeCamera {
  return {};
}
