import { oneLine } from '@chalkbridge/rules/fields';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { DomUtils, parseDocument } from 'htmlparser2';
import { measurePieces, wrap } from '../../../platform/lineBreaking.js';
import { familiesFor } from '../../../platform/typefaces.js';
import { hasRoom } from './limits.js';
import { thumbnailOf } from './pictures.js';

export const PAPER = { width: 480, height: 678, margin: 40, typeSize: 15 };
export const SLIDE = { width: 480, height: 360, margin: 40, typeSize: 34 };

const LINE_HEIGHT = 1.4;
const CELL_PADDING = 5;
// More characters than a page holds.
const PAGEFUL = 4000;
const BLOCKS = ['p', 'ul', 'ol', 'li', 'blockquote', 'table', 'thead', 'tbody', 'tr', 'img'];

const isBlock = (node) => BLOCKS.includes(node.name) || node.children?.some(isBlock);

function drawWords({ pen, typeSize }, nodes, { x, y, width }) {
  const text = oneLine(DomUtils.textContent(nodes).slice(0, PAGEFUL));
  if (!text) return y;
  const isBold = nodes.every(({ name }) => name === 'strong');
  pen.font = `${isBold ? 700 : 400} ${typeSize}px ${familiesFor(text)}`;
  const lines = wrap(measurePieces(pen, text), width);
  for (const [index, line] of lines.entries())
    pen.fillText(line.text, x, y + (1 + index * LINE_HEIGHT) * typeSize, width);
  return y + (lines.length * LINE_HEIGHT + 0.5) * typeSize;
}

async function drawPicture({ pen, pictures }, { attribs }, { x, y, width }) {
  const picture = await loadImage(pictures[attribs.src]);
  const scale = Math.min(1, width / picture.width);
  pen.drawImage(picture, x, y, picture.width * scale, picture.height * scale);
  return y + picture.height * scale + CELL_PADDING;
}

async function drawRow(sheet, { children: cells }, { x, y, width }) {
  const share = width / cells.length;
  const padding = Math.min(CELL_PADDING, share / 4);
  let bottom = y;
  for (const [index, cell] of cells.entries()) {
    const box = { x: x + index * share + padding, y: y + padding, width: share - 2 * padding };
    bottom = Math.max(bottom, await draw(sheet, cell, box));
  }
  for (const index of cells.keys()) sheet.pen.strokeRect(x + index * share, y, share, bottom - y);
  return bottom;
}

/** Draws from the box's top, and gives the height on the sheet at which the next thing starts. */
async function draw(sheet, node, box) {
  if (box.y > sheet.height - sheet.margin) return box.y;
  if (node.name === 'img') return drawPicture(sheet, node, box);
  if (node.name === 'tr') return drawRow(sheet, node, box);
  const words = node.children.filter((child) => !isBlock(child));
  let y = drawWords(sheet, words, box);
  for (const block of node.children.filter(isBlock)) y = await draw(sheet, block, { ...box, y });
  return y;
}

/** A thumbnail of a preview's opening words, tables and pictures. The file's own layout is not known. */
export async function miniatureOf(html, pictures, shape) {
  if (!html || !hasRoom()) return undefined;
  const { width, height, margin } = shape;
  const canvas = createCanvas(width, height);
  const pen = Object.assign(canvas.getContext('2d'), { strokeStyle: 'gray' });
  const box = { x: margin, y: margin, width: width - 2 * margin };
  await draw({ ...shape, pen, pictures }, parseDocument(html), box);
  return thumbnailOf(canvas.data(), { raw: { width, height, channels: 4 } });
}
