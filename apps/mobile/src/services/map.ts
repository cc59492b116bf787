export type MapRenderer = object;
