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

/** Each piece of the text, with its width in the pen's font. */
export const measurePieces = (pen, text) =>
  piecesOf(text).map((piece) => ({ text: piece, width: pen.measureText(piece).width }));

export function wrap(pieces, width) {
  const lines = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line && line.width + piece.width <= width)
      Object.assign(line, { text: line.text + piece.text, width: line.width + piece.width });
    else lines.push({ ...piece });
  }
  return lines;
}
