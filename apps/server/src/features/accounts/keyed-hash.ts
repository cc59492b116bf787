import { createHmac } from 'node:crypto';

/** A hash that a copy of the database cannot reverse by trying every code or address. */
export function computeKeyedHash(authSecret: string, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('hex');
}
