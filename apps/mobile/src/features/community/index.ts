import type { Collection } from '../../store/index.ts';

export const communityCollections: Collection[] = [];
