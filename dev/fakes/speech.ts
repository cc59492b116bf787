import type { Speech } from '../../apps/mobile/src/services/speech.ts';

export type FakeSpeech = Speech;

export function createFakeSpeech(): FakeSpeech {
  return {};
}
