import sharp, { type Sharp } from 'sharp';
import { limits } from '../../contract/limits';
import { ApiError, invalidFields } from '../http/apiError';
import type { ImageSize } from './imageUrls';

export type ImageCopies = Record<ImageSize, Buffer>;

const CARD_BYTES = 50_000;
/** Long edge and WebP quality, tried in turn until the card copy fits its budget. */
const CARD_STEPS = [
  [800, 62],
  [720, 40],
  [560, 30],
] as const;

const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// Each image is decoded once, so the cache would only hold memory.
sharp.cache(false);

const within = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

async function cardCopy(upright: () => Sharp): Promise<Buffer> {
  let card: Buffer = Buffer.alloc(0);
  for (const [edge, quality] of CARD_STEPS) {
    card = await within(upright(), edge).webp({ quality, effort: 2 }).toBuffer();
    if (card.length < CARD_BYTES) break;
  }
  return card;
}

async function decodeUpright(bytes: Buffer): Promise<() => Sharp> {
  // Checked first, so that none of sharp's other decoders ever reads an upload.
  if (!SIGNATURES.some((start) => start.equals(bytes.subarray(0, start.length)))) {
    throw new Error('Neither a JPEG nor a PNG');
  }
  // Phone cameras write files with harmless warnings, which sharp refuses by default.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > limits.uploadMegapixels * 1e6) {
    throw invalidFields({ file: 'too_many_pixels' });
  }

  const { data, info } = await within(image.autoOrient(), limits.imageLongEdge)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Upright copies without metadata, made from the pixels alone. */
export async function makeCopies(bytes: Buffer): Promise<ImageCopies> {
  const upright = await decodeUpright(bytes).catch((error: unknown) => {
    throw error instanceof ApiError ? error : invalidFields({ file: 'not_an_image' });
  });
  const [full, card] = await Promise.all([
    upright().jpeg({ quality: 82 }).toBuffer(),
    cardCopy(upright),
  ]);
  return { full, card };
}
