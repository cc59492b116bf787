import { Linking } from 'react-native';

import type { LinkOpener } from '../services/link-opener.ts';

export const linkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
