export type Connectivity = {
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
};
