import type { Collection } from '../../store/index.ts';

export const insightsCollections: Collection[] = [];
