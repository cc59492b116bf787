import emoji from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import type { ReactElement } from 'react';

import { UnavailableTabScreen } from '../../navigation/unavailable-tab-screen.tsx';

export default function CommunityRoute(): ReactElement {
  return <UnavailableTabScreen title="Community" emoji={emoji} />;
}
