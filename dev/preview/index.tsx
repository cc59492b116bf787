import '@expo/metro-runtime';

import { create as createAxios } from 'axios';
import { registerRootComponent } from 'expo';

import { AppRoot } from '../../apps/mobile/src/app-root.tsx';
import { getHttpDefaults } from '../../apps/mobile/src/services/http.ts';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services.ts';
import { createFakeSqlite } from '../fakes/sqlite.ts';
import { makeMediaUploadable } from './uploadable-media.ts';
import { openWasmDatabase } from './wasm-sqlite.ts';

declare global {
  // Browser tests set `apiUrl` and `configureServices` before the app starts, and drive the fakes through `services`.
  var apiUrl: string | undefined;
  var configureServices: ((services: FakeServices) => void) | undefined;
  var services: FakeServices;
}

const CLOCK_TICK_INTERVAL_MS = 30_000;

const http = createAxios(
  getHttpDefaults(globalThis.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000'),
);
const services = createFakeServices(http, localStorage);
services.sqlite = createFakeSqlite({ http, openBytes: openWasmDatabase });
makeMediaUploadable(services.mediaPicker);
services.linkOpener.openUrl = async (url) => void window.open(url, '_blank', 'noopener');
setInterval(services.clock.tick, CLOCK_TICK_INTERVAL_MS);
globalThis.services = services;
globalThis.configureServices?.(services);

registerRootComponent(() => <AppRoot services={services} />);
