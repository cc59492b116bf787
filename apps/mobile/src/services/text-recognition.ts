export type TextRecognition = {
  /** Reads an image on the phone, and resolves to its lines of text; empty when it has none. */
  recognizeText(imageUri: string): Promise<string>;
};
