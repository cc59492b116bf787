import { noop } from 'es-toolkit';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { WatchLink } from '../services/watch-link.ts';

/** Implemented in modules/watch-link. */
type WatchLinkModule = Omit<WatchLink, 'subscribe'> & {
  addListener(eventName: 'onChange', listener: () => void): { remove(): void };
};

/** The watch app exists only for watchOS. */
const androidWatchLink: WatchLink = {
  getStatus: () => 'unsupported',
  listMessages: () => [],
  removeMessage: noop,
  sendMessage: noop,
  updateContext: noop,
  subscribe: () => noop,
};

export function createWatchLink(): WatchLink {
  if (Platform.OS === 'android') return androidWatchLink;
  const watchLink = requireNativeModule<WatchLinkModule>('WatchLink');
  return {
    getStatus: () => watchLink.getStatus(),
    listMessages: () => watchLink.listMessages(),
    removeMessage: (id) => watchLink.removeMessage(id),
    sendMessage: (json) => watchLink.sendMessage(json),
    updateContext: (json) => watchLink.updateContext(json),
    subscribe(listener) {
      const subscription = watchLink.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
