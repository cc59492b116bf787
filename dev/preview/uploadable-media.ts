import type { PickedMedia, PickedVideo } from '../../apps/mobile/src/services/media-picker.ts';
import type { FakeMediaPicker } from '../fakes/media-picker.ts';

/** Makes the fake picker return files that the real server accepts, so that posting works by hand. */
export function makeMediaUploadable(mediaPicker: FakeMediaPicker): void {
  mediaPicker.pickPhotos = async () => (mediaPicker.photo ? [await convertToJpeg(mediaPicker.photo)] : []);
  mediaPicker.pickVideo = async () => mediaPicker.video ?? loadSampleVideo();
}

async function convertToJpeg(photo: PickedMedia): Promise<PickedMedia> {
  const image = Object.assign(new Image(), { src: photo.uri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: photo.width,
    height: photo.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return { ...photo, uri: canvas.toDataURL('image/jpeg'), mimeType: 'image/jpeg' };
}

async function loadSampleVideo(): Promise<PickedVideo> {
  const bytes = new Uint8Array(await (await fetch('/sample-video.mp4')).arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return {
    uri: `data:video/mp4;base64,${base64}`,
    mimeType: 'video/mp4',
    width: 480,
    height: 300,
    durationMs: null,
    byteCount: bytes.length,
  };
}
