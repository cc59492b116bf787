import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import type { Camera } from './camera.ts';
import type { Clock } from './clock.ts';
import type { Connectivity } from './connectivity.ts';
import type { DatePicker } from './date-picker.ts';
import type { Dialer } from './dialer.ts';
import type { FileTransfer } from './file-transfer.ts';
import type { Haptics } from './haptics.ts';
import type { Health } from './health.ts';
import type { IdGenerator } from './id-generator.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { LinkOpener } from './link-opener.ts';
import type { LocationProvider } from './location.ts';
import type { MapRenderer } from './map.ts';
import type { MediaPicker } from './media-picker.ts';
import type { MedicationSource } from './medication-source.ts';
import type { Notifications } from './notifications.ts';
import type { Purchases } from './purchases.ts';
import type { RestaurantSource } from './restaurant-source.ts';
import type { SecureStorage } from './secure-storage.ts';
import type { Sharing } from './sharing.ts';
import type { Speech } from './speech.ts';
import type { Sqlite } from './sqlite.ts';
import type { TextRecognition } from './text-recognition.ts';
import type { WatchLink } from './watch-link.ts';

/** Everything that the app needs from the device and the backend. An entry point supplies it. */
export type Services = {
  clock: Clock;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  dialer: Dialer;
  haptics: Haptics;
  http: AxiosInstance;
  idGenerator: IdGenerator;
  linkOpener: LinkOpener;
  medicationSource: MedicationSource;
  notifications: Notifications;
  camera: Camera;
  mediaPicker: MediaPicker;
  textRecognition: TextRecognition;
  sharing: Sharing;
  location: LocationProvider;
  map: MapRenderer;
  speech: Speech;
  health: Health;
  secureStorage: SecureStorage;
  restaurantSource: RestaurantSource;
  watchLink: WatchLink;
  purchases: Purchases;
  sqlite: Sqlite;
  fileTransfer: FileTransfer;
  storage: KeyValueStorage;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
