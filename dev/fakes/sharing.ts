import type { Sharing } from '../../apps/mobile/src/services/sharing.ts';

export type FakeSharing = Sharing;

export function createFakeSharing(): FakeSharing {
  return {};
}
