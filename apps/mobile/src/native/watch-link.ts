import type { WatchLink } from '../services/watch-link.ts';

export function createWatchLink(): WatchLink {
  return {};
}
