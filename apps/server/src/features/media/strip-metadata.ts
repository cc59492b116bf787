import { writeFile } from 'node:fs/promises';

import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import sharp from 'sharp';

const MAX_PHOTO_EDGE = 2048;
const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
/** What both iOS and Android play. */
const VIDEO_CODECS = ['avc', 'hevc'];

export type Dimensions = { width: number; height: number };

/** Writes an upright JPEG. sharp copies no metadata unless it is asked to. */
export async function stripPhoto(inputPath: string, outputPath: string): Promise<Dimensions> {
  const { data, info } = await sharp(inputPath, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXEL_COUNT })
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  // `toFile` would report a full disk without an error code.
  await writeFile(outputPath, data);
  return { width: info.width, height: info.height };
}

/** Copies the main picture and sound into a new MP4. Tags and data tracks, where cameras record GPS, stay behind. */
export async function stripVideo(inputPath: string, outputPath: string): Promise<Dimensions> {
  using input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || !codec || !VIDEO_CODECS.includes(codec))
    throw new Error(`the video codec must be H.264 or HEVC, received ${codec ?? 'none'}`);

  const conversion = await Conversion.init({
    input,
    // With its index first, playback starts before the download ends.
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  const [discardedTrack] = conversion.discardedTracks;
  if (discardedTrack)
    throw new Error(`the ${discardedTrack.track.type} track cannot be copied: ${discardedTrack.reason}`);
  await conversion.execute();
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
}
