import type { Collection } from '../../store/index.ts';

export const watchCollections: Collection[] = [];

export function useWatchLink(): void {}
