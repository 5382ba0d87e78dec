/** The names under which a preview's pictures are kept beside its file. */
export const THUMBNAIL = 'thumbnail.webp';
export const pagePart = (number) => `page-${number}.webp`;
export const zoomPart = (number) => `page-${number}-zoom.webp`;
export const picturePart = (number) => `picture-${number}.webp`;
