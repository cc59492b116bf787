export type WatchLink = object;
