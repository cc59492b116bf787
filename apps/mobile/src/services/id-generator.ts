export type IdGenerator = {
  /** A random UUID. */
  createId(): string;
};
