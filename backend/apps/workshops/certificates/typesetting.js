import { familiesFor } from '../../../platform/typefaces.js';

// Leaves room for Vietnamese's stacked marks.
const LINE_HEIGHT = 1.4;
const SHRINK = 0.93;
const EMOJI = /\p{RGI_Emoji}/gv;
const CLOSING = /^[\s\p{Pe}\p{Pf}\p{Po}\p{Pd}]/u;
const OPENING = /[\p{Ps}\p{Pi}]$/u;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** The pieces between which a line may break: words, each with its punctuation. */
function piecesOf(text) {
  const pieces = [];
  for (const { segment } of wordSegmenter.segment(text)) {
    const clings = pieces.length > 0 && (CLOSING.test(segment) || OPENING.test(pieces.at(-1)));
    pieces.push(clings ? pieces.pop() + segment : segment);
  }
  return pieces;
}

function wrap(pieces, width) {
  const lines = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line && line.width + piece.width <= width)
      Object.assign(line, { text: line.text + piece.text, width: line.width + piece.width });
    else lines.push({ ...piece });
  }
  return lines;
}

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
  const pieces = piecesOf(printable).map((piece) => ({
    text: piece,
    width: pen.measureText(piece).width,
  }));
  let scale = 1;
  while (wrap(pieces, width / scale).length * size * LINE_HEIGHT * scale > height) scale *= SHRINK;

  const lines = wrapEvenly(pieces, width / scale);
  Object.assign(pen, { font: fontAt(scale), fillStyle: colour, textAlign: 'center' });
  for (const [index, line] of lines.entries()) {
    const baseline = (index - (lines.length - 1) / 2) * LINE_HEIGHT + 0.35;
    pen.fillText(line.text.trim(), x, y + baseline * size * scale, width);
  }
}
