import { buffer } from 'node:stream/consumers';
import { constants, deflateRawSync } from 'node:zlib';
import { MB } from '@chalkbridge/rules/files';
import { unzipSync, Zip, ZipPassThrough } from 'fflate';
import PdfDocument from 'pdfkit';
import { makeDocx } from './sampleFiles.js';

/** A Word file of about 1 MB, one part of which unpacks to 1 GB. */
export function makeZipBomb() {
  const megabyte = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(unzipSync(makeDocx())).reverse()) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  const bomb = { filename: 'word/styles.xml', compression: 8, size: 1024 * MB, crc: 0 };
  zip.add(bomb);
  bomb.ondata(null, Buffer.concat([...Array(1024).fill(megabyte), deflateRawSync('')]), true);
  zip.end();
  return Buffer.concat(chunks);
}

/** A small PDF that takes for ever, as each of its 40 figures draws the one before it twice. */
export function makeEndlessPdf() {
  const pdf = new PdfDocument();
  let inner;
  for (let depth = 0; depth < 40; depth += 1) {
    const Resources = { XObject: inner ? { Inner: inner } : {} };
    const figure = pdf.ref({ Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 9, 9], Resources });
    figure.end(inner ? '/Inner Do /Inner Do' : '0 0 9 9 re f');
    inner = figure;
  }
  pdf.page.xobjects.Inner = inner;
  pdf.addContent('/Inner Do').end();
  return buffer(pdf);
}
