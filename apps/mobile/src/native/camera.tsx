import type { Camera } from '../services/camera.ts';

export function createCamera(): Camera {
  return {};
}
