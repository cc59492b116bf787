import { create as createAxios } from 'axios';

import { getHttpDefaults } from '../services/http.ts';
import type { Services } from '../services/index.ts';
import { createBackendMedicationSource } from '../services/medication-source.ts';
import { createBackendRestaurantSource } from '../services/restaurant-source.ts';
import { createCamera } from './camera.tsx';
import { clock } from './clock.ts';
import { createConnectivity } from './connectivity.ts';
import { DatePicker } from './date-picker.tsx';
import { dialer } from './dialer.ts';
import { createFileTransfer } from './file-transfer.ts';
import { haptics } from './haptics.ts';
import { createHealth } from './health.ts';
import { idGenerator } from './id-generator.ts';
import { createKeyValueStorage } from './key-value-storage.ts';
import { linkOpener } from './link-opener.ts';
import { createLocationProvider } from './location.ts';
import { createMapRenderer } from './map.tsx';
import { createMediaPicker } from './media-picker.ts';
import { createNotifications } from './notifications.ts';
import { createPurchases } from './purchases.ts';
import { createSecureStorage } from './secure-storage.ts';
import { createSharing } from './sharing.ts';
import { createSpeech } from './speech.ts';
import { createSqlite } from './sqlite.ts';
import { createTextRecognition } from './text-recognition.ts';
import { createWatchLink } from './watch-link.ts';

export function createNativeServices(apiUrl: string): Services {
  const http = createAxios(getHttpDefaults(apiUrl));
  return {
    clock,
    connectivity: createConnectivity(),
    DatePicker,
    dialer,
    haptics,
    http,
    idGenerator,
    linkOpener,
    medicationSource: createBackendMedicationSource(http),
    notifications: createNotifications(),
    camera: createCamera(),
    mediaPicker: createMediaPicker(),
    textRecognition: createTextRecognition(),
    sharing: createSharing(),
    location: createLocationProvider(),
    map: createMapRenderer(),
    speech: createSpeech(),
    health: createHealth(),
    secureStorage: createSecureStorage(),
    restaurantSource: createBackendRestaurantSource(http),
    watchLink: createWatchLink(),
    purchases: createPurchases(),
    sqlite: createSqlite(),
    fileTransfer: createFileTransfer(),
    storage: createKeyValueStorage(),
  };
}
