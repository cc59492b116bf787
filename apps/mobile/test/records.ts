import { act } from '@testing-library/react-native';

import { createTestServices } from './render-app.tsx';

/** Reaches the test server without the app's token, also while the app is offline. */
export const { http: apiClient } = createTestServices();

export function listStoredIds(services, collectionName) {
  const prefix = `${collectionName}/`;
  return services.storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

/** The app keeps running while a test waits for the server, so the wait is inside `act`. */
export async function readServerIds({ headers }, collectionName) {
  const { data } = await act(() => apiClient.get(`/${collectionName}`, { headers }));
  return data.records.map(({ id }) => id);
}
