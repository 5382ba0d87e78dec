import { measurePieces, wrap } from '../../../platform/lineBreaking.js';
import { familiesFor } from '../../../platform/typefaces.js';

// Leaves room for Vietnamese's stacked marks.
const LINE_HEIGHT = 1.4;
const SHRINK = 0.93;
const EMOJI = /\p{RGI_Emoji}/gv;

/** The narrowest wrapping with no more lines, so that no word is left alone on the last. */
function wrapEvenly(pieces, width) {
  const count = wrap(pieces, width).length;
  let narrowest = width;
  while (narrowest > width / 2 && wrap(pieces, narrowest * SHRINK).length === count)
    narrowest *= SHRINK;
  return wrap(pieces, narrowest);
}

/** Writes text centred on `x, y`, wrapped and if need be made smaller, so that none is cut off. */
export function write(
  pen,
  text,
  { x, y, width, size, height = size * LINE_HEIGHT, weight = 400, colour },
) {
  const printable = text.replace(EMOJI, '').trim();
  const families = familiesFor(printable);
  const fontAt = (scale) => `${weight} ${(size * scale).toFixed(2)}px ${families}`;

  // Any spacing turns ligatures off, which would be lost when the text is copied or searched.
  Object.assign(pen, { font: fontAt(1), letterSpacing: '0.1px' });
  const pieces = measurePieces(pen, printable);
  let scale = 1;
  while (wrap(pieces, width / scale).length * size * LINE_HEIGHT * scale > height) scale *= SHRINK;

  const lines = wrapEvenly(pieces, width / scale);
  Object.assign(pen, { font: fontAt(scale), fillStyle: colour, textAlign: 'center' });
  for (const [index, line] of lines.entries()) {
    const baseline = (index - (lines.length - 1) / 2) * LINE_HEIGHT + 0.35;
    pen.fillText(line.text.trim(), x, y + baseline * size * scale, width);
  }
}
