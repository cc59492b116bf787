import emoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import type { ReactElement } from 'react';

import { UnavailableTabScreen } from '../../navigation/unavailable-tab-screen.tsx';

export default function LogRoute(): ReactElement {
  return <UnavailableTabScreen title="Log" emoji={emoji} />;
}
