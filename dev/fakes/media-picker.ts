import type { MediaPicker, PickedMedia, PickedVideo } from '../../apps/mobile/src/services/media-picker.ts';

const SAMPLE_LABEL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300" font-family="sans-serif" font-size="23">
<rect width="600" height="300" fill="#4A4166"/><rect x="24" y="36" width="552" height="228" rx="10" fill="#F3F0EA"/>
<text x="44" y="92"><tspan font-weight="bold">INGREDIENTS:</tspan> Chicken, water, parmesan</text>
<text x="44" y="136">cheese (milk, cultures, salt), coconut milk,</text>
<text x="44" y="180">contains 2% or less of salt, garlic, natural flavors,</text>
<text x="44" y="224">celery powder, in a pork casing.</text></svg>`;

/** `photo` and `video` are what the user picks; null cancels the picker. */
export type FakeMediaPicker = MediaPicker & { photo: PickedMedia | null; video: PickedVideo | null };

export function createFakeMediaPicker(): FakeMediaPicker {
  const mediaPicker: FakeMediaPicker = {
    photo: {
      uri: `data:image/svg+xml,${encodeURIComponent(SAMPLE_LABEL_SVG)}`,
      mimeType: 'image/svg+xml',
      width: 600,
      height: 300,
    },
    video: null,
    takePhoto: async () => mediaPicker.photo,
    pickPhotos: async () => (mediaPicker.photo ? [mediaPicker.photo] : []),
    pickVideo: async () => mediaPicker.video,
  };
  return mediaPicker;
}
