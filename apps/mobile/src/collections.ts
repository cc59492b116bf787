import { emergencyCollections } from './features/emergency/index.ts';
import { medicationCollections } from './features/medications/index.ts';
import { premiumCollections } from './features/premium/index.ts';
import { sensitivityCollections } from './features/sensitivity/index.ts';
import { type Collection, deletions } from './store/index.ts';

/** Everything that is loaded from the phone's storage at start-up. */
export const COLLECTIONS: Collection[] = [
  deletions,
  ...emergencyCollections,
  ...medicationCollections,
  ...premiumCollections,
  ...sensitivityCollections,
];
