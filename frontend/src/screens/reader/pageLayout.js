/** Where pages lie at `pageWidth`, with a `margin` around them all and a `gap` under each. */
export function pageLayout({ pageWidth, margin, gap }) {
  const lengthOf = ({ drawing }) => (pageWidth * drawing.height) / drawing.width + gap;

  function blankAbove(pages, y) {
    let [blank, end] = [Math.min(y, margin), margin];
    for (const page of pages) {
      end += lengthOf(page);
      blank += Math.min(gap, Math.max(0, y - (end - gap)));
    }
    return blank;
  }

  return {
    ofPage: (pages, index) => ({
      index,
      length: lengthOf(pages[index]),
      offset: pages.slice(0, index).reduce((sum, page) => sum + lengthOf(page), margin),
    }),

    /** Where a point goes when the pages grow by `ratio`, which margins and gaps do not. */
    afterZoom(pages, { x, y }, ratio) {
      const scale = (offset, blank) => blank + (offset - blank) * ratio;
      return { x: scale(x, Math.min(x, margin)), y: scale(y, blankAbove(pages, y)) };
    },
  };
}
