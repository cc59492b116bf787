import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Dialer } from '../services/dialer.ts';

export const dialer: Dialer = {
  getRegionCode: () => getLocales()[0].regionCode,
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
};
