import { emergencyCollections } from './features/emergency/index.ts';
import { medicationCollections } from './features/medications/index.ts';
import { sensitivityCollections } from './features/sensitivity/index.ts';
import type { CollectionDefinition } from './store/index.ts';

/** Everything that is loaded from the phone's storage at start-up. */
export const COLLECTIONS: CollectionDefinition[] = [
  ...emergencyCollections,
  ...medicationCollections,
  ...sensitivityCollections,
];
