import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PickedVideo } from '../src/services/media-picker.ts';

const FILES = {
  photo: { fileName: 'photo.jpg', mimeType: 'image/jpeg', width: 720, height: 450 },
  video: { fileName: 'video.mp4', mimeType: 'video/mp4', width: 480, height: 300 },
};

/** A sample file as the fake media picker returns it. Jest lacks `import.meta`, so it runs from the project's root. */
export function readPickedMedia(kind: keyof typeof FILES): PickedVideo {
  const { fileName, ...media } = FILES[kind];
  const content = readFileSync(path.join('dev/samples', fileName));
  const uri = `data:${media.mimeType};base64,${content.toString('base64')}`;
  return { ...media, uri, durationMs: null, byteCount: content.length };
}
