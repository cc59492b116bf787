export type Clock = {
  getCurrentDate(): Date;
  /** Calls `listener` when a minute starts and when the app returns to the foreground. */
  subscribe(listener: () => void): () => void;
};
