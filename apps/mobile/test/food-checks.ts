import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createOnboardedServices } from './render-app.tsx';

export function createServices() {
  const services = createOnboardedServices();
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  return services;
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Records navigation to another feature's route without rendering it. */
export function interceptNavigation() {
  return jest.spyOn(router, 'push').mockImplementation(() => {});
}
