/** Converts one stored value to the next format version. */
export type Migration = (collectionName: string, value: unknown) => unknown;

/**
 * The entry at index N converts format N + 1 to N + 2. Append one for every change to a stored
 * schema that a released record would fail; never edit a released one.
 */
export const MIGRATIONS: Migration[] = [];
