import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';

import type { Services } from '../../apps/mobile/src/services/index.ts';
import { createBackendMedicationSource } from '../../apps/mobile/src/services/medication-source.ts';
import { createFakeClock, type FakeClock } from './clock.ts';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity.ts';
import { FakeDatePicker } from './date-picker.tsx';
import { createFakeDialer, type FakeDialer } from './dialer.ts';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './key-value-storage.ts';
import { createFakeLinkOpener, type FakeLinkOpener } from './link-opener.ts';
import { createFakeNotifications, type FakeNotifications } from './notifications.ts';

export type FakeServices = Services & {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  dialer: FakeDialer;
  linkOpener: FakeLinkOpener;
  notifications: FakeNotifications;
  storage: FakeKeyValueStorage;
};

/** Fakes for the device, and the real backend client over `http`. */
export function createFakeServices(http: AxiosInstance, storedValues?: Record<string, string>): FakeServices {
  return {
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(http),
    DatePicker: FakeDatePicker,
    dialer: createFakeDialer(),
    haptics: { playSuccess: noop },
    http,
    idGenerator: { createId: () => crypto.randomUUID() },
    linkOpener: createFakeLinkOpener(),
    medicationSource: createBackendMedicationSource(http),
    notifications: createFakeNotifications(),
    storage: createFakeKeyValueStorage(storedValues),
  };
}
