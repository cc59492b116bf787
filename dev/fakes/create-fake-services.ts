import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';

import type { Services } from '../../apps/mobile/src/services/index.ts';
import { createBackendMedicationSource } from '../../apps/mobile/src/services/medication-source.ts';
import { createBackendRestaurantSource } from '../../apps/mobile/src/services/restaurant-source.ts';
import { createFakeCamera, type FakeCamera } from './camera.tsx';
import { createFakeClock, type FakeClock } from './clock.ts';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity.ts';
import { FakeDatePicker } from './date-picker.tsx';
import { createFakeDialer, type FakeDialer } from './dialer.ts';
import { createFakeFileTransfer } from './file-transfer.ts';
import { createFakeHealth, type FakeHealth } from './health.ts';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './key-value-storage.ts';
import { createFakeLinkOpener, type FakeLinkOpener } from './link-opener.ts';
import { createFakeLocationProvider, type FakeLocationProvider } from './location.ts';
import { createFakeMapRenderer, type FakeMapRenderer } from './map.tsx';
import { createFakeMediaPicker, type FakeMediaPicker } from './media-picker.ts';
import { createFakeNotifications, type FakeNotifications } from './notifications.ts';
import { createFakePurchases, type FakePurchases } from './purchases.ts';
import { createFakeSecureStorage } from './secure-storage.ts';
import { createFakeSharing, type FakeSharing } from './sharing.ts';
import { createFakeSpeech, type FakeSpeech } from './speech.ts';
import { createFakeSqlite, type FakeSqlite } from './sqlite.ts';
import { createFakeTextRecognition, type FakeTextRecognition } from './text-recognition.ts';
import { createFakeWatchLink, type FakeWatchLink } from './watch-link.ts';

export type FakeServices = Services & {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  dialer: FakeDialer;
  linkOpener: FakeLinkOpener;
  notifications: FakeNotifications;
  camera: FakeCamera;
  mediaPicker: FakeMediaPicker;
  textRecognition: FakeTextRecognition;
  sharing: FakeSharing;
  location: FakeLocationProvider;
  map: FakeMapRenderer;
  speech: FakeSpeech;
  health: FakeHealth;
  watchLink: FakeWatchLink;
  purchases: FakePurchases;
  sqlite: FakeSqlite;
  storage: FakeKeyValueStorage;
};

/** Fakes for the device, and the real backend client over `http`. */
export function createFakeServices(http: AxiosInstance, storedValues?: Record<string, string>): FakeServices {
  const clock = createFakeClock();
  const storage = createFakeKeyValueStorage(storedValues);
  return {
    clock,
    connectivity: createFakeConnectivity(http),
    DatePicker: FakeDatePicker,
    dialer: createFakeDialer(),
    haptics: { playSuccess: noop },
    http,
    idGenerator: { createId: () => crypto.randomUUID() },
    linkOpener: createFakeLinkOpener(),
    medicationSource: createBackendMedicationSource(http),
    notifications: createFakeNotifications(),
    camera: createFakeCamera(),
    mediaPicker: createFakeMediaPicker(),
    textRecognition: createFakeTextRecognition(),
    sharing: createFakeSharing(),
    location: createFakeLocationProvider(),
    map: createFakeMapRenderer(),
    speech: createFakeSpeech(),
    health: createFakeHealth(),
    secureStorage: createFakeSecureStorage(storedValues),
    restaurantSource: createBackendRestaurantSource(http),
    watchLink: createFakeWatchLink(),
    purchases: createFakePurchases(storage, clock),
    sqlite: createFakeSqlite(),
    fileTransfer: createFakeFileTransfer(),
    storage,
  };
}
