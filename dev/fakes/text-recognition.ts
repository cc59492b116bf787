import type { TextRecognition } from '../../apps/mobile/src/services/text-recognition.ts';

const SAMPLE_LABEL_TEXT = `INGREDIENTS: Chicken, water, parmesan
cheese (milk, cultures, salt), coconut milk,
contains 2% or less of salt, garlic, natural flavors,
celery powder, in a pork casing.`;

/** `text` is what every image says. */
export type FakeTextRecognition = TextRecognition & { text: string };

export function createFakeTextRecognition(): FakeTextRecognition {
  const textRecognition: FakeTextRecognition = {
    text: SAMPLE_LABEL_TEXT,
    recognizeText: async () => textRecognition.text,
  };
  return textRecognition;
}
