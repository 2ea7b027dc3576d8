import { limits } from '@estate/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal } from '../../platform/errors';
import type { PhotoSize } from '../../platform/photo-store';

const LIST_EDGE = 800;
const PLACEHOLDER_EDGE = 64;
// Optimising saves under a tenth of a file but holds the whole picture, and glibc then keeps that much per thread.
const STREAMED = { optimiseCoding: false };

// Only these three decoders ever see a resident's bytes. sharp would otherwise render SVG too.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each further thread keeps memory of its own, and a photo of 1,600 px is quick with one.
sharp.concurrency(1);
sharp.cache(false);

export interface Picture {
  copies: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
  placeholder: string;
}

const within = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

/** A 16-bit sample takes two bytes. So does a progressive JPEG's, but it usually has half as many. */
function decodedBytes({ width, height, channels, format, depth, chromaSubsampling }: Metadata): number {
  const hasTwoBytes = depth === 'ushort' || (format === 'jpeg' && chromaSubsampling !== '4:2:0');
  return width * height * channels * (hasTwoBytes ? 2 : 1);
}

/** An ordinary picture is decoded a band of rows at a time. The costly kinds keep most or all of it in memory. */
async function requireFitInMemory(bytes: Buffer): Promise<void> {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height, format, depth, isProgressive } = metadata;
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_large');

  const isCostly = isProgressive || format === 'webp' || depth === 'ushort';
  const hasWideBands = format === 'png' && width > limits.pngWidth;
  if (hasWideBands || (isCostly && decodedBytes(metadata) > limits.decodedPhotoBytes))
    throw new Refusal('photo_too_complex');
}

async function convert(bytes: Buffer): Promise<Picture> {
  await requireFitInMemory(bytes);

  // sharp writes no metadata unless asked, so the place and the camera are gone.
  const upright = sharp(bytes, { failOn: 'error' }).autoOrient().flatten({ background: 'white' });
  const full = await within(upright, limits.photoEdge)
    .jpeg({ ...STREAMED, quality: 82 })
    .toBuffer({ resolveWithObject: true });
  const list = await within(sharp(full.data), LIST_EDGE)
    .jpeg({ ...STREAMED, quality: 76 })
    .toBuffer();
  const tiny = await within(sharp(list), PLACEHOLDER_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    copies: { full: full.data, list },
    width: full.info.width,
    height: full.info.height,
    placeholder: Buffer.from(rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data)).toString(
      'base64',
    ),
  };
}

// One at a time bounds the memory, and leaves Node's other threads free to read photos from the disk.
const oneAtATime = pLimit(1);

/** Judges a file by its bytes, whatever its name or stated type. */
export function preparePicture(bytes: Buffer): Promise<Picture> {
  return oneAtATime(convert, bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable');
  });
}
