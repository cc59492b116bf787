import { decodeWatchMessage } from '@alpha-gal/api';
import watchEmoji from '@lobehub/fluent-emoji-3d/assets/231a.webp';
import { type ReactElement, useSyncExternalStore } from 'react';

import { useServices } from '../../services/index.ts';
import type { WatchStatus } from '../../services/watch-link.ts';
import { EmojiTile, ListRow } from '../../ui/index.ts';

const STATUS_DESCRIPTIONS: Record<WatchStatus, string> = {
  unsupported: 'The watch app needs an iPhone. It doesn’t work with this device.',
  activating: 'Looking for your watch…',
  'not-paired': 'No watch is paired with this iPhone.',
  'not-installed': 'Install Alpha-Gal from the Watch app on this iPhone.',
  installed: 'Set up. Meals that you log on it appear in your log.',
};
const UPDATE_ADVICE = 'Update this app to receive the latest meals from your watch.';

export function WatchStatusRow(): ReactElement {
  const { watchLink } = useServices();
  const status = useSyncExternalStore(watchLink.subscribe, watchLink.getStatus);
  const isUpdateNeeded = useSyncExternalStore(watchLink.subscribe, () =>
    watchLink.listMessages().some(({ json }) => decodeWatchMessage(json).kind === 'unsupported'),
  );
  return (
    <ListRow
      leading={<EmojiTile source={watchEmoji} />}
      title="Apple Watch"
      subtitle={isUpdateNeeded ? UPDATE_ADVICE : STATUS_DESCRIPTIONS[status]}
    />
  );
}
