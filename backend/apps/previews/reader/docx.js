import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import mammoth from 'mammoth';
import { cleanDocument, readingOf } from './html.js';
import { miniatureOf, PAPER } from './miniature.js';
import { addPicture } from './pictures.js';
import { withLabelsWrittenOut } from './wordNumbering.js';

const STRETCH_LENGTH = 4000;
const PART_WITH_TEXT = /^word\/(document|footnotes|endnotes)\d*\.xml$/;
// Mammoth would drop every word that has furigana or pinyin over it.
const ROUND_A_RUBY_BASE = /<w:ruby>.*?<w:rubyBase>|<\/w:rubyBase>\s*<\/w:ruby>/gs;

function preparedForMammoth(bytes) {
  const entries = unzipSync(bytes);
  const xmlAt = (path) => (entries[path] ? strFromU8(entries[path]) : '');
  const [numbering, styles] = ['word/numbering.xml', 'word/styles.xml'].map(xmlAt);
  for (const path of Object.keys(entries).filter((name) => PART_WITH_TEXT.test(name))) {
    const document = xmlAt(path).replace(ROUND_A_RUBY_BASE, '');
    entries[path] = strToU8(withLabelsWrittenOut({ document, numbering, styles }));
  }
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

const htmlOf = (node) => DomUtils.getOuterHTML(node, { encodeEntities: 'utf8' });

function inStretches(pieces) {
  const stretches = [];
  for (const piece of pieces) {
    if (stretches.at(-1)?.length < STRETCH_LENGTH) stretches[stretches.length - 1] += piece;
    else stretches.push(piece);
  }
  return stretches;
}

/** Rows that share a merged cell stay together. */
function rowGroupsOf(table) {
  const groups = [];
  let joinedBelow = 0;
  for (const row of table.children.flatMap((node) => (node.name === 'tr' ? node : node.children))) {
    groups.push((joinedBelow > 0 ? groups.pop() : '') + htmlOf(row));
    joinedBelow =
      Math.max(joinedBelow, ...row.children.map((cell) => cell.attribs.rowspan ?? 1)) - 1;
  }
  return groups;
}

// A lesson plan is often one table from its first page to its last.
const piecesOf = (block) =>
  block.name === 'table'
    ? inStretches(rowGroupsOf(block)).map((rows) => `<table>${rows}</table>`)
    : htmlOf(block);

/** A Word file has no fixed pages, so it is sent in stretches of a few screens each. */
export async function read(bytes) {
  const pictures = {};
  const { value } = await mammoth.convertToHtml(
    { buffer: preparedForMammoth(bytes) },
    {
      styleMap: ['u => u', "p[style-name='Title'] => h1:fresh"],
      includeEmbeddedStyleMap: false,
      convertImage: mammoth.images.imgElement(async (image) =>
        addPicture(pictures, await image.readAsBuffer()),
      ),
    },
  );
  const blocks = parseDocument(cleanDocument(value, pictures)).children;
  const stretches = inStretches(blocks.flatMap(piecesOf));
  return readingOf(stretches, pictures, await miniatureOf(stretches[0], pictures, PAPER));
}
