import type { MediaPicker } from '../services/media-picker.ts';

export function createMediaPicker(): MediaPicker {
  return {};
}
