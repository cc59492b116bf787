import emoji from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import type { ReactElement } from 'react';

import { UnavailableTabScreen } from '../../navigation/unavailable-tab-screen.tsx';

export default function ScanRoute(): ReactElement {
  return <UnavailableTabScreen title="Scan" emoji={emoji} />;
}
