import emoji from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import type { ReactElement } from 'react';

import { UnavailableTabScreen } from '../../navigation/unavailable-tab-screen.tsx';

export default function DiningRoute(): ReactElement {
  return <UnavailableTabScreen title="Dining" emoji={emoji} />;
}
