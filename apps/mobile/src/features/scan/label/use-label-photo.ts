import { useState } from 'react';

import { useServices } from '../../../services/index.ts';
import type { PickedMedia } from '../../../services/media-picker.ts';

export type PhotoSource = 'camera' | 'gallery';
export type PhotoError = 'denied' | 'no-text' | 'failed';

type LabelPhoto = {
  /** The last photo that had text. */
  photo: PickedMedia | null;
  /** The source whose photo is being picked or read. */
  pendingSource: PhotoSource | null;
  error: PhotoError | null;
  readPhoto(source: PhotoSource): void;
};

/** Picks a photo and recognizes its text on the phone. `onText` never receives blank text. */
export function useLabelPhoto(onText: (text: string) => void): LabelPhoto {
  const { camera, mediaPicker, textRecognition } = useServices();
  const [photo, setPhoto] = useState<PickedMedia | null>(null);
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [error, setError] = useState<PhotoError | null>(null);

  async function recognizePhoto(source: PhotoSource): Promise<PhotoError | null> {
    if (source === 'camera' && !(await camera.requestPermission())) return 'denied';
    const picked = source === 'camera' ? await mediaPicker.takePhoto() : (await mediaPicker.pickPhotos(1))[0];
    if (!picked) return null;
    const text = (await textRecognition.recognizeText(picked.uri)).trim();
    if (text === '') return 'no-text';
    setPhoto(picked);
    onText(text);
    return null;
  }

  function readPhoto(source: PhotoSource): void {
    setError(null);
    setPendingSource(source);
    void recognizePhoto(source)
      .then(setError, () => setError('failed'))
      .finally(() => setPendingSource(null));
  }

  return { photo, pendingSource, error, readPhoto };
}
