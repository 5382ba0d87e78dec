import { listCounter } from '@chalkbridge/rules/richText';
import { parseDocument } from 'htmlparser2';
import { all } from './slideOutline.js';

const FORMER_PROPERTIES = /<w:pPrChange\b.*?<\/w:pPrChange>/gs;
const PROPERTIES = /<w:pPr>(.*?)<\/w:pPr>/gs;
const NOT_IN_A_LIST = '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="0"/></w:numPr>';

const LIST_TYPES = { upperLetter: 'A', lowerLetter: 'a', upperRoman: 'I', lowerRoman: 'i' };
const HAN_NUMERALS = '一二三四五六七八九十';
const CIRCLED = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳';
const SIGNS = {
  decimalEnclosedCircle: CIRCLED,
  decimalEnclosedCircleChinese: CIRCLED,
  aiueoFullWidth: 'アイウエオカキクケコサシスセソタチツテト',
  irohaFullWidth: 'イロハニホヘトチリヌルヲ',
  ganada: '가나다라마바사아자차카타파하',
  japaneseCounting: HAN_NUMERALS,
  chineseCounting: HAN_NUMERALS,
  chineseCountingThousand: HAN_NUMERALS,
};

// Entities stay as they are, because a label's text goes back into XML.
const parse = (xml) => parseDocument(xml, { xmlMode: true, decodeEntities: false });
const valueIn = (node, name) => node && all(name, node)[0]?.attribs['w:val'];
const indexed = (name, key, within = []) =>
  new Map(all(name, within).map((node) => [node.attribs[key], node]));
const atDepth = (name, depth, within) => indexed(name, 'w:ilvl', within).get(String(depth));

/** Lists of one design share a count, which a list may restart at its own first item. */
function createLabeller(numbering) {
  const lists = indexed('w:num', 'w:numId', numbering);
  const designs = indexed('w:abstractNum', 'w:abstractNumId', numbering);
  const [countsByDesign, restarted] = [new Map(), new Set()];

  return function nextLabel(listId, depth) {
    const list = lists.get(listId);
    const design = designs.get(valueIn(list, 'w:abstractNumId'));
    const levelAt = (at) => atDepth('w:lvl', at, list) ?? atDepth('w:lvl', at, design);
    const startAt = (at) => Number(valueIn(levelAt(at), 'w:start') ?? 1);
    const level = levelAt(depth);
    if (!level || valueIn(level, 'w:numFmt') === 'bullet') return undefined;

    const counts = (countsByDesign.get(design) ?? []).slice(0, depth + 1);
    const override = atDepth('w:lvlOverride', depth, list);
    const restart = !restarted.has(override) && valueIn(override, 'w:startOverride');
    counts[depth] = restart ? Number(restart) : (counts[depth] ?? startAt(depth) - 1) + 1;
    restarted.add(override);
    countsByDesign.set(design, counts);

    return valueIn(level, 'w:lvlText')?.replace(/%(\d)/g, (_, place) => {
      const format = valueIn(levelAt(place - 1), 'w:numFmt');
      const count = counts[place - 1] ?? startAt(place - 1);
      return SIGNS[format]?.[count - 1] ?? listCounter(LIST_TYPES[format], count);
    });
  };
}

/**
 * Puts the label that Word shows ("Question 2:", "B.") into each numbered paragraph's text.
 * Mammoth would count every list from 1 in digits, and a test would no longer match its key.
 */
export function withLabelsWrittenOut({ document, numbering, styles }) {
  const nextLabel = createLabeller(parse(numbering));
  const stylesById = indexed('w:style', 'w:styleId', parse(styles));

  return document.replace(FORMER_PROPERTIES, '').replace(PROPERTIES, (whole, properties) => {
    const own = parse(properties);
    const style = stylesById.get(valueIn(own, 'w:pStyle'));
    const setting = (name) => valueIn(own, name) ?? valueIn(style, name);
    const label = nextLabel(setting('w:numId'), Number(setting('w:ilvl') ?? 0));
    if (label === undefined) return whole;
    return `<w:pPr>${NOT_IN_A_LIST}${properties}</w:pPr><w:r><w:t>${label} </w:t></w:r>`;
  });
}
