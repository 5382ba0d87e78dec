import { pagePart, THUMBNAIL, zoomPart } from './parts.js';

const PICTURE_SOURCE = /(?<=<img src=")[^"]+/g;

export function createPreviewPresenter({ files }) {
  // Whoever was shown a hidden file is its owner or a moderator.
  const linkTo = ({ id, hidden }, part) => files.linkTo(id, { part, evenHidden: hidden });

  const presentPage = (file, { number, drawing, html }) => ({
    number,
    drawing: drawing && {
      ...drawing,
      url: linkTo(file, pagePart(number)),
      zoomUrl: linkTo(file, zoomPart(number)),
    },
    html:
      html && html.replace(PICTURE_SOURCE, (part) => linkTo(file, part).replaceAll('&', '&amp;')),
  });

  const thumbnailUrl = (file) => (file.hasThumbnail ? linkTo(file, THUMBNAIL) : null);

  return { presentPage, thumbnailUrl };
}
