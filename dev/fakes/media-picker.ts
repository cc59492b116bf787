import type { MediaPicker } from '../../apps/mobile/src/services/media-picker.ts';

export type FakeMediaPicker = MediaPicker;

export function createFakeMediaPicker(): FakeMediaPicker {
  return {};
}
