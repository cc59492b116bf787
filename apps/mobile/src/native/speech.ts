import type { Speech } from '../services/speech.ts';

export function createSpeech(): Speech {
  return {};
}
