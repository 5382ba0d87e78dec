import { fileURLToPath } from 'node:url';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { familiesFor } from '../../../platform/typefaces.js';
import { MAX_BODY_LENGTH } from '../../search/index.js';
import { pagePart, THUMBNAIL, zoomPart } from '../parts.js';
import { hasRoom } from './limits.js';
import { LIGHT_WIDTH, shrink, thumbnailOf } from './pictures.js';
import { storable } from './text.js';

const MAX_DRAWN_PAGES = 40;
const ZOOM_WIDTH = 1600;
const ZOOM_HEIGHT = 3200;
const SPOKEN_TEXT_LENGTH = 3000;
const SHARE_OF_TIME_FOR_TEXT = 0.35;

const RADICAL = /\p{Radical}/gu;
const IDEOGRAPH = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]`;
// A line may end in the middle of a Chinese or Japanese word.
const BREAK_IN_A_RUN = new RegExp(`(?<=${IDEOGRAPH})\\s(?=${IDEOGRAPH})`, 'gu');

const bundled = (folder) =>
  fileURLToPath(new URL(`${folder}/`, import.meta.resolve('pdfjs-dist/package.json')));

async function textOf(page) {
  const { items } = await page.getTextContent();
  return items
    .map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str))
    .join('')
    .replace(RADICAL, (radical) => radical.normalize('NFKC'))
    .replace(BREAK_IN_A_RUN, '');
}

/** A PDF may name a Japanese or Chinese font without holding it, and a server may have none. */
function canvasWithOwnTypefaces() {
  const canvas = createCanvas(1, 1);
  const context = canvas.getContext('2d');
  const fillText = context.fillText.bind(context);
  context.fillText = (text, ...place) => {
    context.font = context.font.replace(/(?<=px ).*/, familiesFor(text));
    fillText(text, ...place);
  };
  return canvas;
}

async function draw(page, canvas) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(ZOOM_WIDTH / width, ZOOM_HEIGHT / height) });
  const size = { width: Math.round(viewport.width) || 1, height: Math.round(viewport.height) || 1 };
  await page.render({ canvas: Object.assign(canvas, size), viewport }).promise;

  const [pixels, asRaw] = [canvas.data(), { raw: { ...size, channels: 4 } }];
  const pictures = {
    [pagePart(page.pageNumber)]: (await shrink(pixels, LIGHT_WIDTH, asRaw)).data,
    [zoomPart(page.pageNumber)]: (await shrink(pixels, ZOOM_WIDTH, asRaw)).data,
    ...(page.pageNumber === 1 && { [THUMBNAIL]: await thumbnailOf(pixels, asRaw) }),
  };
  return { size, pictures };
}

async function* pagesOf(pdf, wantsMore) {
  for (let number = 1; number <= pdf.numPages && (number === 1 || wantsMore()); number += 1) {
    const page = await pdf.getPage(number);
    yield page;
    page.cleanup();
  }
}

export async function read(bytes) {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: bundled('cmaps'),
    standardFontDataUrl: bundled('standard_fonts'),
    iccUrl: bundled('iccs'),
    wasmUrl: bundled('wasm'),
  }).promise;

  let contents = '';
  const wantsText = () => contents.length < MAX_BODY_LENGTH && hasRoom(SHARE_OF_TIME_FOR_TEXT);
  for await (const page of pagesOf(pdf, wantsText)) contents += `${await textOf(page)}\n`;

  const [pages, pictures, canvas] = [[], {}, canvasWithOwnTypefaces()];
  for await (const page of pagesOf(pdf, () => pages.length < MAX_DRAWN_PAGES && hasRoom())) {
    const drawn = await draw(page, canvas);
    Object.assign(pictures, drawn.pictures);
    pages.push({
      drawing: { ...drawn.size, text: storable(await textOf(page), SPOKEN_TEXT_LENGTH) },
    });
  }
  return { contents: storable(contents), totalPages: pdf.numPages, pages, pictures };
}
