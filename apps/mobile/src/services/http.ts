import type { CreateAxiosDefaults } from 'axios';

const REQUEST_TIMEOUT_MS = 5000;

export function getHttpDefaults(apiUrl: string): CreateAxiosDefaults {
  return { baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS };
}
