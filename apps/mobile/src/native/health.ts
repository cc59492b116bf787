import type { Health } from '../services/health.ts';

export function createHealth(): Health {
  return {};
}
