import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesContext } from './services/index.ts';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
