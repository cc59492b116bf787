/** A file in the app's cache directory. */
export type PickedMedia = { uri: string; mimeType: string; width: number; height: number };

export type PickedVideo = PickedMedia & { durationMs: number | null; byteCount: number | null };

/** Photos are upright JPEGs without metadata. A cancelled picker gives null or an empty array. */
export type MediaPicker = {
  /** Needs the permission from `camera.requestPermission`. */
  takePhoto(): Promise<PickedMedia | null>;
  /** The system's picker needs no permission. */
  pickPhotos(maxCount: number): Promise<PickedMedia[]>;
  pickVideo(): Promise<PickedVideo | null>;
};
