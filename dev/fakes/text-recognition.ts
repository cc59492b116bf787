import type { TextRecognition } from '../../apps/mobile/src/services/text-recognition.ts';

export type FakeTextRecognition = TextRecognition;

export function createFakeTextRecognition(): FakeTextRecognition {
  return {};
}
