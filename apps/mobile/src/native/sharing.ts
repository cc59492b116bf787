import type { Sharing } from '../services/sharing.ts';

export function createSharing(): Sharing {
  return {};
}
