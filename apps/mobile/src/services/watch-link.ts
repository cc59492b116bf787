export type WatchStatus = 'unsupported' | 'activating' | 'not-paired' | 'not-installed' | 'installed';

export type InboxMessage = { id: string; json: string };

/** Carries the JSON messages that `@alpha-gal/api` defines. */
export type WatchLink = {
  getStatus(): WatchStatus;
  /** The messages from the watch, in any order. Each stays on disk until it is removed. */
  listMessages(): InboxMessage[];
  removeMessage(id: string): void;
  /** Queues a message for the watch. Does nothing unless the status is `installed`. */
  sendMessage(json: string): void;
  /** Replaces the application context. Does nothing unless the status is `installed`. */
  updateContext(json: string): void;
  /** Calls `listener` when a message arrives or the status changes. */
  subscribe(listener: () => void): () => void;
};
