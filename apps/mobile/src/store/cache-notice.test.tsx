import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '../../test/render-app.tsx';
import { ServicesContext } from '../services/index.ts';
import { CacheNotice } from './cache-notice.tsx';

async function renderNotice({ isOnline }) {
  const services = createTestServices();
  services.connectivity.setOnline(isOnline);
  await render(
    <ServicesContext value={services}>
      <CacheNotice cachedAt="2027-01-01T12:00:00.000Z" />
    </ServicesContext>,
  );
}

test('a cached response on an offline phone names the missing connection', async () => {
  await renderNotice({ isOnline: false });

  expect(screen.getByText(/^No connection\. This copy was saved/)).toBeVisible();
});

test('a cached response on an online phone does not blame the connection', async () => {
  await renderNotice({ isOnline: true });

  expect(screen.getByText(/^We couldn’t get the latest version\. This copy was saved/)).toBeVisible();
});
