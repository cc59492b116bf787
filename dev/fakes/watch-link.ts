import type { WatchLink, WatchStatus } from '../../apps/mobile/src/services/watch-link.ts';
import { createListeners } from './listeners.ts';

export type FakeWatchLink = WatchLink & {
  sentMessages: string[];
  context: string | null;
  setStatus(status: WatchStatus): void;
  receiveMessage(json: string): void;
};

export function createFakeWatchLink(): FakeWatchLink {
  const changes = createListeners();
  // The native inbox identifies a message by its hash; here the text is its own id.
  const inbox = new Set<string>();
  let status: WatchStatus = 'not-paired';
  const watchLink: FakeWatchLink = {
    sentMessages: [],
    context: null,
    getStatus: () => status,
    listMessages: () => Array.from(inbox, (json) => ({ id: json, json })),
    removeMessage: (id) => void inbox.delete(id),
    sendMessage(json) {
      if (status === 'installed') watchLink.sentMessages.push(json);
    },
    updateContext(json) {
      if (status === 'installed') watchLink.context = json;
    },
    subscribe: changes.subscribe,
    setStatus(newStatus) {
      status = newStatus;
      changes.notify();
    },
    receiveMessage(json) {
      inbox.add(json);
      changes.notify();
    },
  };
  return watchLink;
}
