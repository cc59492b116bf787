export type Sqlite = object;
