export type Connectivity = {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. */
  subscribe(listener: () => void): () => void;
};
