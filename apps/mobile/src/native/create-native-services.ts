import { create as createAxios } from 'axios';

import { getHttpDefaults } from '../services/http.ts';
import type { Services } from '../services/index.ts';
import { createBackendMedicationSource } from '../services/medication-source.ts';
import { clock } from './clock.ts';
import { createConnectivity } from './connectivity.ts';
import { DatePicker } from './date-picker.tsx';
import { dialer } from './dialer.ts';
import { haptics } from './haptics.ts';
import { idGenerator } from './id-generator.ts';
import { createKeyValueStorage } from './key-value-storage.ts';
import { linkOpener } from './link-opener.ts';
import { createNotifications } from './notifications.ts';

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
    storage: createKeyValueStorage(),
  };
}
