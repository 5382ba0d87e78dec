import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** A PDF with a page for each text. `paddingBytes` makes it that much larger. */
export function makePdf(pages = ['Lesson plan'], { paddingBytes, ...options } = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, compress: false, ...options });
  for (const text of pages) pdf.addPage().text(text);
  if (paddingBytes) pdf.ref({}).end(Buffer.alloc(paddingBytes, ' '));
  pdf.end();
  return buffer(pdf);
}

const relationships = (type, targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map((target, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

// The list of types comes last, as in Google's and LibreOffice's exports.
function officePackage(mainPart, type, parts) {
  const entries = Object.entries({
    '_rels/.rels': relationships('officeDocument', [mainPart]),
    ...parts,
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/${mainPart}" ContentType="${OFFICE}.${type}.main+xml"/></Types>`,
  });
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]))),
  );
}

const PICTURE_PART = 'media/picture.png';

/** `body` and `numbering` are Word's own XML, in which `r0` names the `picture`. */
export const makeDocxFromXml = (body, picture = '', numbering = '') =>
  officePackage('word/document.xml', 'wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}" xmlns:v="urn:schemas-microsoft-com:vml"><w:body>${body}</w:body></w:document>`,
    'word/numbering.xml': `<w:numbering xmlns:w="${SCHEMAS}/wordprocessingml/2006/main">${numbering}</w:numbering>`,
    'word/_rels/document.xml.rels': relationships('image', [PICTURE_PART]),
    [`word/${PICTURE_PART}`]: picture,
  });

/** A paragraph is a text, or a list of the runs that Word split it into. */
export function makeDocx(paragraphs = ['Lesson plan']) {
  const run = (text) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
  const body = paragraphs.map((runs) => `<w:p>${[runs].flat().map(run).join('')}</w:p>`).join('');
  return makeDocxFromXml(body);
}

export function makePptx(slides = ['Lesson one']) {
  const namespaces = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONS}"`;
  const paths = slides.map((_, n) => `slides/slide${n + 1}.xml`);
  const order = slides.map((_, n) => `<p:sldId id="${256 + n}" r:id="r${n}"/>`).join('');
  const slide = (text) =>
    `<p:sld ${namespaces}><p:cSld><p:spTree><p:sp><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sp></p:spTree></p:cSld></p:sld>`;
  return officePackage('ppt/presentation.xml', 'presentationml.presentation', {
    'ppt/presentation.xml': `<p:presentation ${namespaces}><p:sldIdLst>${order}</p:sldIdLst></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': relationships('slide', paths),
    ...Object.fromEntries(slides.map((text, n) => [`ppt/${paths[n]}`, slide(text)])),
  });
}

export function mp4Box(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part, 'latin1')),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The boxes of a video, with no frames to play. The brand `qt  ` makes it a MOV. */
export const makeMp4 = ({ brand = 'isom', mediaBytes = 5000, movie = [] } = {}) =>
  Buffer.concat([
    mp4Box('ftyp', brand, Buffer.alloc(4), brand),
    mp4Box('mdat', Buffer.alloc(mediaBytes, 'frames')),
    mp4Box('moov', ...movie),
  ]);

/** A picture as a phone takes it, with a location. Orientation 6 means that it lies on its side. */
export const makePicture = ({ width = 60, height = 40, format = 'jpeg', orientation = 1 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 1/1 42/1' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
