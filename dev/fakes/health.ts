import type { Health } from '../../apps/mobile/src/services/health.ts';

export type FakeHealth = Health;

export function createFakeHealth(): FakeHealth {
  return {};
}
