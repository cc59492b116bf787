import { decodeWatchMessage } from '@alpha-gal/api';
import { WatchIcon } from 'phosphor-react-native/src/icons/Watch';
import { type ReactElement, useSyncExternalStore } from 'react';

import { useServices } from '../../services/index.ts';
import type { WatchStatus } from '../../services/watch-link.ts';
import { IconTile, ListRow } from '../../ui/index.ts';

const STATUS_DESCRIPTIONS: Record<WatchStatus, string> = {
  unsupported: 'The watch app needs an iPhone. It doesn’t work with this device.',
  activating: 'Looking for your watch…',
  'not-paired': 'No watch is paired with this iPhone.',
  'not-installed': 'Install Alpha-Gal from the Watch app on this iPhone.',
  installed: 'Installed. Meals that you log on it appear in your log.',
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
      leading={<IconTile icon={WatchIcon} />}
      title="Apple Watch"
      subtitle={isUpdateNeeded ? UPDATE_ADVICE : STATUS_DESCRIPTIONS[status]}
    />
  );
}
