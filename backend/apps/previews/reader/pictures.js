import sharp from 'sharp';
import { picturePart } from '../parts.js';
import { hasRoom } from './limits.js';

export const LIGHT_WIDTH = 800;
const THUMBNAIL_WIDTH = 160;
const TALLEST_SHAPE = 3;
const MAX_PICTURES = 100;
// Any larger, and decoding one could cost the whole preview.
const MAX_PIXELS = 30_000_000;

sharp.cache(false);
sharp.concurrency(1);

/** Gives `{ data, info }`. It is laid on white, as on paper, so that it reads in the dark theme too. */
export const shrink = (bytes, width, inputOptions) =>
  sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PIXELS, ...inputOptions })
    .resize(width, width * TALLEST_SHAPE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality: 55, effort: 2 })
    .toBuffer({ resolveWithObject: true });

export const thumbnailOf = async (bytes, inputOptions) =>
  (await shrink(bytes, THUMBNAIL_WIDTH, inputOptions)).data;

/** Adds to `pictures` and gives an img's attributes, or none for a picture that cannot be shown. */
export async function addPicture(pictures, bytes) {
  const count = Object.keys(pictures).length;
  if (!bytes?.length || count >= MAX_PICTURES || !hasRoom()) return {};
  const picture = await shrink(bytes, LIGHT_WIDTH).catch(() => undefined);
  if (!picture) return {};
  const src = picturePart(count + 1);
  pictures[src] = picture.data;
  return { src, width: String(picture.info.width), height: String(picture.info.height) };
}
