import type { TextRecognition } from '../services/text-recognition.ts';

export function createTextRecognition(): TextRecognition {
  return {};
}
