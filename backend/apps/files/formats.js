import { formatOfExtension, formatOfName } from '@chalkbridge/rules/files';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';

const MAX_ZIP_ENTRIES = 50_000;
const MAIN_PARTS = { docx: /^word\/document\d*\.xml$/, pptx: /^ppt\/presentation\.xml$/ };

export const isZip = (head) => head.toString('latin1', 0, 2) === 'PK';

export async function formatOfHead(head, { purpose, fileName }) {
  const detected = await fileTypeFromBuffer(head).catch(() => undefined);
  const format = formatOfExtension(detected?.ext);
  // Recorders put sound in the same container as video, and often under the same brand.
  const isMeantAsSound = purpose === 'voice' || formatOfName(fileName) === 'm4a';
  return format === 'mp4' && isMeantAsSound ? 'm4a' : format;
}

/** Reads the zip's directory and unpacks nothing. `file-type` gives up on a long deck. */
export function formatOfZip(bytes) {
  const names = [];
  function note({ name }) {
    if (names.push(name) > MAX_ZIP_ENTRIES) throw new RangeError('The zip has too many entries.');
    return false;
  }
  try {
    unzipSync(bytes, { filter: note });
  } catch {
    return undefined;
  }
  return Object.keys(MAIN_PARTS).find((format) =>
    names.some((name) => MAIN_PARTS[format].test(name)),
  );
}
