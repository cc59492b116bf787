import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

const FRAMES_PER_SECOND = 30;
/** 8 megabits a second, as a phone records at 1080p. */
const FRAME_BYTES = 33_000;

/** A JPEG of noise with the 12 megapixels of a phone's camera. */
export function createLargePhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 } as const;
  return sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
}

/** An MP4 of about `byteCount` bytes that repeats the first frame of `sampleVideo`, padded with zeros. */
export async function createLargeVideo(sampleVideo: Buffer, byteCount: number): Promise<Buffer> {
  using input = new Input({ source: new BufferSource(sampleVideo), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  const firstPacket = track && (await new EncodedPacketSink(track).getFirstPacket());
  if (!decoderConfig || !firstPacket) throw new Error('sampleVideo has no video frame');

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source);
  await output.start();
  const frame = Buffer.concat([firstPacket.data], FRAME_BYTES);
  for (let index = 0; index < byteCount / FRAME_BYTES; index += 1) {
    const packet = new EncodedPacket(frame, 'key', index / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
