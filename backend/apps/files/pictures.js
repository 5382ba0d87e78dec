import { Refusal } from '../../platform/refusal.js';

const PHOTO_SIDE = 512;
// Enough to read a photographed textbook page.
const PICTURE_SIDE = 2048;

/** Upright, no larger than it will be shown, and with none of its metadata, such as a location. */
export async function cleanPicture(bytes, purpose) {
  const { default: sharp } = await import('sharp');
  const side = purpose === 'photo' ? PHOTO_SIDE : PICTURE_SIDE;
  // Some phones write JPEGs with harmless faults, which the default strictness would refuse.
  return sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(new Refusal('picture_unreadable')));
}
