import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import type { Clock } from './clock.ts';
import type { Connectivity } from './connectivity.ts';
import type { DatePicker } from './date-picker.ts';
import type { Dialer } from './dialer.ts';
import type { Haptics } from './haptics.ts';
import type { IdGenerator } from './id-generator.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { LinkOpener } from './link-opener.ts';
import type { MedicationSource } from './medication-source.ts';
import type { Notifications } from './notifications.ts';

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
  storage: KeyValueStorage;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
