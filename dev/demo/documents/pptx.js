import { createRequire } from 'node:module';

// The package's ES build does not declare itself as one, which only newer Nodes forgive.
const Presentation = createRequire(import.meta.url)('pptxgenjs');

const COLUMN = { x: 0.6, w: 8.8 };

export function writePptx({ title, byline, sections }) {
  const deck = Object.assign(new Presentation(), { title, author: byline });
  const cover = Object.assign(deck.addSlide(), { background: { color: '006ADB' } });
  cover.addText(title, { ...COLUMN, y: 1.4, h: 1.8, fontSize: 36, bold: true, color: 'FFFFFF' });
  cover.addText(byline, { ...COLUMN, y: 3.3, h: 0.6, fontSize: 16, color: 'FFFFFF' });

  for (const { heading, lines } of sections) {
    const bullets = lines.map((text) => ({ text, options: { bullet: true, paraSpaceAfter: 14 } }));
    deck
      .addSlide()
      .addText(heading, { ...COLUMN, y: 0.4, h: 0.9, fontSize: 28, bold: true, color: '006ADB' })
      .addText(bullets, { ...COLUMN, y: 1.5, h: 3.6, fontSize: 22, valign: 'top' });
  }
  return deck.write({ outputType: 'nodebuffer' });
}
