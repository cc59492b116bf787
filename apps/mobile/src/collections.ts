import { accountCollections } from './features/account/index.ts';
import { communityCollections } from './features/community/index.ts';
import { diningCollections } from './features/dining/index.ts';
import { emergencyCollections } from './features/emergency/index.ts';
import { logCollections } from './features/log/index.ts';
import { medicalCardCollections } from './features/medical-card/index.ts';
import { medicationCollections } from './features/medications/index.ts';
import { offlineCatalogCollections } from './features/offline-catalog/index.ts';
import { premiumCollections } from './features/premium/index.ts';
import { scanCollections } from './features/scan/index.ts';
import { sensitivityCollections } from './features/sensitivity/index.ts';
import { watchCollections } from './features/watch/index.ts';
import { type Collection, deletions } from './store/index.ts';

/** Everything that is loaded from the phone's storage at start-up. */
export const COLLECTIONS: Collection[] = [
  deletions,
  ...accountCollections,
  ...diningCollections,
  ...logCollections,
  ...scanCollections,
  ...medicalCardCollections,
  ...communityCollections,
  ...offlineCatalogCollections,
  ...emergencyCollections,
  ...medicationCollections,
  ...premiumCollections,
  ...sensitivityCollections,
  ...watchCollections,
];
