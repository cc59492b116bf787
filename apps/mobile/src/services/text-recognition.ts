export type TextRecognition = object;
