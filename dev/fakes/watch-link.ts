import type { WatchLink } from '../../apps/mobile/src/services/watch-link.ts';

export type FakeWatchLink = WatchLink;

export function createFakeWatchLink(): FakeWatchLink {
  return {};
}
