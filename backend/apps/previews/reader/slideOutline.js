import { DomUtils } from 'htmlparser2';

const TITLES = ['title', 'ctrTitle'];
const MARGIN_NOTES = ['dt', 'ftr', 'sldNum'];
const MARKS = { b: 'strong', i: 'em', u: 'u' };

export const all = (name, within) => DomUtils.getElementsByTagName(name, within);
const attributesOf = (name, within) => all(name, within)[0]?.attribs;
const isOn = (value) => ![undefined, '0', 'false', 'none'].includes(value);

const element = (name, children = [], attribs = {}) => ({ type: 'tag', name, attribs, children });

/** A placeholder with no type is the slide's body. */
function roleOf(shape) {
  const placeholder = attributesOf('p:ph', shape);
  return placeholder && (placeholder.type ?? 'body');
}

function runOf(node) {
  if (node.name === 'a:br') return element('br');
  const style = attributesOf('a:rPr', node) ?? {};
  return Object.entries(MARKS).reduce(
    (inner, [mark, tag]) => (isOn(style[mark]) ? element(tag, [inner]) : inner),
    { type: 'text', data: DomUtils.textContent(all('a:t', node)) },
  );
}

const hasBullet = (paragraph, role) =>
  !attributesOf('a:buNone', paragraph) && (role === 'body' || attributesOf('a:buChar', paragraph));

const COUNTERS = { alphaLc: 'a', alphaUc: 'A', romanLc: 'i', romanUc: 'I' };

function listFor(paragraph, role) {
  const numbering = attributesOf('a:buAutoNum', paragraph);
  if (!numbering) return hasBullet(paragraph, role) && element('ul');
  return element('ol', [], {
    type: COUNTERS[numbering.type?.slice(0, 7)],
    start: numbering.startAt,
  });
}

function paragraphsOf(body, role) {
  const blocks = [];
  for (const paragraph of all('a:p', body)) {
    if (!DomUtils.textContent(all('a:t', paragraph)).trim()) continue;
    const [runs, list, last] = [
      paragraph.children.map(runOf),
      listFor(paragraph, role),
      blocks.at(-1),
    ];
    if (!list) blocks.push(element(TITLES.includes(role) ? 'h1' : 'p', runs));
    else if (last?.name === list.name && last.attribs.type === list.attribs.type)
      last.children.push(element('li', runs));
    else blocks.push({ ...list, children: [element('li', runs)] });
  }
  return blocks;
}

const cellsOf = (row) =>
  all('a:tc', row)
    .filter(({ attribs }) => !isOn(attribs.hMerge) && !isOn(attribs.vMerge))
    .map((cell) =>
      element('td', paragraphsOf(cell), {
        colspan: cell.attribs.gridSpan,
        rowspan: cell.attribs.rowSpan,
      }),
    );

const SHAPES = {
  'p:sp': (shape) =>
    MARGIN_NOTES.includes(roleOf(shape)) ? [] : paragraphsOf(shape, roleOf(shape)),
  'a:tbl': (table) =>
    element(
      'table',
      all('a:tr', table).map((row) => element('tr', cellsOf(row))),
    ),
  'p:pic': (picture, related) =>
    element('img', [], {
      ...related.picture(attributesOf('a:blip', picture)?.['r:embed']),
      alt: attributesOf('p:cNvPr', picture)?.descr,
    }),
  // SmartArt keeps its words in a part of its own.
  'dgm:relIds': ({ attribs }, related) => paragraphsOf(related.xml(attribs['r:dm'])),
  // It repeats the shape before it, for older programs.
  'mc:Fallback': () => [],
};

function blocksOf(node, related) {
  if (Object.hasOwn(SHAPES, node.name)) return SHAPES[node.name](node, related);
  return (node.children ?? []).flatMap((child) => blocksOf(child, related));
}

/** A slide's words, tables and pictures as HTML, title first. */
export function outlineOf(slide, related) {
  const blocks = blocksOf(slide, related).sort(
    (one, other) => (other.name === 'h1') - (one.name === 'h1'),
  );
  return DomUtils.getOuterHTML(blocks, { encodeEntities: 'utf8' });
}
