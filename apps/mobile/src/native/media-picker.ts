import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';

import type { MediaPicker, PickedMedia } from '../services/media-picker.ts';

/** Keeps the small print of a label legible to text recognition. */
const MAX_PHOTO_EDGE = 3072;
const JPEG_QUALITY = 0.85;

export function createMediaPicker(): MediaPicker {
  return {
    async takePhoto() {
      const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
      return assets?.[0] ? convertToJpeg(assets[0]) : null;
    },

    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      // One at a time, since a decoded photo takes up to 200 MB.
      const photos: PickedMedia[] = [];
      for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await convertToJpeg(asset));
      return photos;
    },

    async pickVideo() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'videos',
        videoExportPreset: VideoExportPreset.H264_1280x720,
      });
      if (!assets?.[0]) return null;
      const { uri, mimeType, width, height, duration, fileSize } = assets[0];
      return {
        uri,
        mimeType: mimeType ?? 'video/mp4',
        width,
        height,
        durationMs: duration ?? null,
        byteCount: fileSize ?? null,
      };
    },
  };
}

/** Encoding again turns HEIC into JPEG, applies the orientation and drops the GPS position. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<PickedMedia> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE) {
    context.resize(asset.width > asset.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri, mimeType: 'image/jpeg', width, height };
}
