import { MB } from '@chalkbridge/rules/files';
import { Refusal } from '../../platform/refusal.js';

// MP4 and MOV files are nested boxes. Frames are found by their offsets, so no box may change size.

const CONTAINERS = ['moov', 'trak', 'udta', 'meta', 'ilst'];
const LOCATIONS = ['©xyz', 'loci', 'XMP_'];
const XMP_UUID = 'be7acfcb97a942e89c71999491e3afac';
const LONGEST_HEADER = 32;
const MAX_DEPTH = 6;
const MAX_METADATA_BYTES = 16 * MB;

/** A box with no usable size runs to the end of the file. */
function boxAt(bytes, start) {
  const isLarge = bytes.readUInt32BE(start) === 1 && start + 16 <= bytes.length;
  const size = isLarge ? Number(bytes.readBigUInt64BE(start + 8)) : bytes.readUInt32BE(start);
  const from = start + (isLarge ? 16 : 8);
  const type = bytes.toString('latin1', start + 4, start + 8);
  const isXmp = type === 'uuid' && bytes.toString('hex', from, from + 16) === XMP_UUID;
  return {
    type: isXmp ? 'XMP_' : type,
    start,
    from,
    end: start + size < from ? Infinity : start + size,
  };
}

function* boxesIn(bytes) {
  for (let start = 0; start + 8 <= bytes.length;) {
    const box = boxAt(bytes, start);
    yield box;
    start = box.end;
  }
}

/** Apple names its entries in a `keys` box, and numbers their values to match. Gives the numbers. */
function blankLocationKeys(entries) {
  const numbers = new Set();
  Array.from(boxesIn(entries)).forEach(({ from, end }, index) => {
    const name = entries.subarray(from, end);
    if (!name.includes('location')) return;
    name.fill('_');
    numbers.add(index + 1);
  });
  return numbers;
}

function blankLocations(bytes, depth = 0, keyNumbers = new Set()) {
  for (const { type, start, from, end } of boxesIn(bytes)) {
    if (LOCATIONS.includes(type) || keyNumbers.has(bytes.readUInt32BE(start + 4))) {
      bytes.write('free', start + 4);
      bytes.subarray(from, end).fill(0);
    } else if (type === 'keys') {
      keyNumbers = blankLocationKeys(bytes.subarray(from + 8, end));
    } else if (CONTAINERS.includes(type) && depth < MAX_DEPTH) {
      // An MP4's `meta` opens with a version, and a MOV's does not.
      const hasVersion = type === 'meta' && bytes.toString('latin1', from + 4, from + 8) !== 'hdlr';
      blankLocations(bytes.subarray(hasVersion ? from + 4 : from, end), depth + 1, keyNumbers);
    }
  }
}

/** Passes a video on without the place where it was filmed. Only its metadata is held in memory. */
export async function* withoutLocation(chunks) {
  let held = [];
  let missing = 0;
  let nextBox = 0;

  function release(isLast) {
    const bytes = held.length === 1 ? held[0] : Buffer.concat(held);
    while (nextBox + (isLast ? 8 : LONGEST_HEADER) <= bytes.length) {
      const { type, start, end } = boxAt(bytes, nextBox);
      if (CONTAINERS.includes(type) || LOCATIONS.includes(type)) {
        if (end - start > MAX_METADATA_BYTES) throw new Refusal('video_unreadable');
        missing = end - bytes.length;
        if (missing > 0 && !isLast) break;
        blankLocations(bytes.subarray(start, end));
      }
      nextBox = end;
    }
    const clean = isLast ? bytes : bytes.subarray(0, nextBox);
    held = clean.length < bytes.length ? [bytes.subarray(nextBox)] : [];
    nextBox -= clean.length;
    return clean;
  }

  for await (const chunk of chunks) {
    held.push(chunk);
    missing -= chunk.length;
    if (missing <= 0) yield release(false);
  }
  yield release(true);
}
