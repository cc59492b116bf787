/** Synchronous, so that a value is on disk before the interface confirms it. */
export type KeyValueStorage = {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setString(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
};
