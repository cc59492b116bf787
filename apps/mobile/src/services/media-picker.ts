export type MediaPicker = object;
