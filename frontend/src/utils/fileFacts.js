import { formatOfType, MB } from '@chalkbridge/rules/fileFormats';
import { dotted } from './names';
import { formatNumber } from './numbers';

const KB = 1024;

/** Rounded up, so that a file just over a limit never reads as within it. */
export function formatSize(bytes) {
  const [amount, unit] =
    bytes < 1000 * KB ? [Math.ceil(bytes / KB), 'KB'] : [Math.ceil((bytes * 10) / MB) / 10, 'MB'];
  return `${formatNumber(amount)}\u00a0${unit}`;
}

/** "PDF · 2.1 MB" */
export const describeFile = ({ mimeType, sizeBytes }) =>
  dotted(formatOfType(mimeType)?.toUpperCase(), formatSize(sizeBytes));
