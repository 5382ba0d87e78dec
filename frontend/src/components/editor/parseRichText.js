import { isSafeLink } from '@chalkbridge/rules/richText';
import { DomUtils, parseDocument } from 'htmlparser2';
import { layOutTable } from './tableLayout.js';

const MARKS = {
  strong: () => ({ bold: true }),
  em: () => ({ italic: true }),
  u: () => ({ underline: true }),
  a: ({ href }) => (isSafeLink(href) ? { href } : {}),
  span: ({ 'data-mention': userId, 'data-left': hasLeft }) => ({ mention: { userId, hasLeft } }),
  rt: () => ({}),
};

const BLOCKS = {
  blockquote: (node, marks) => ({ type: 'quote', blocks: blocksOf(node.children, marks) }),
  ul: (node, marks) => ({ type: 'list', items: itemsOf(node, marks) }),
  ol: (node, marks) => ({
    ...BLOCKS.ul(node, marks),
    numbering: { type: node.attribs.type, start: Number(node.attribs.start ?? 1) },
  }),
  img: ({ attribs: { src, width, height, alt, 'data-picture': fileKey } }) => ({
    type: fileKey ? 'figure' : 'picture',
    url: src,
    width: Number(width),
    height: Number(height),
    alt,
  }),
  table: (node, marks) => ({ type: 'table', ...layOutTable(rowsOf(node, marks)) }),
};

const contentOf = (node) => node.children.filter((child) => child.name || child.data?.trim());

const itemsOf = (list, marks) => contentOf(list).map((item) => blocksOf([item], marks));

function cellOf(node, marks) {
  const header = node.name === 'th';
  return {
    header,
    columns: Number(node.attribs?.colspan ?? 1),
    rows: Number(node.attribs?.rowspan ?? 1),
    blocks: blocksOf([node], header ? { ...marks, bold: true } : marks),
  };
}

const rowsOf = (parent, marks) =>
  contentOf(parent).flatMap((node) => {
    if (node.name === 'thead' || node.name === 'tbody') return rowsOf(node, marks);
    return [(node.name === 'tr' ? contentOf(node) : [node]).map((cell) => cellOf(cell, marks))];
  });

function blocksOf(nodes, outerMarks) {
  const blocks = [];
  let runs = [];

  function endParagraph() {
    while (runs.length > 0 && !runs.at(-1).text.trim()) runs.pop();
    if (runs.length > 0) blocks.push({ type: 'paragraph', runs });
    runs = [];
  }

  function addText(data, marks) {
    const collapsed = data.replace(/[ \t\r\n]+/g, ' ');
    const followsGap = runs.length === 0 || /[ \n]$/.test(runs.at(-1).text);
    const text = followsGap ? collapsed.replace(/^ /, '') : collapsed;
    if (text) runs.push({ ...marks, text });
  }

  /** Each reading stands above whatever came since the one before, in the format that this began with. */
  function addReadings(ruby, marks) {
    let start = runs.length;
    for (const child of ruby.children) {
      const base = child.name === 'rt' ? runs.splice(start) : [];
      if (base.length === 0) visit(child, marks);
      else {
        const text = base.map((run) => run.text).join('');
        start = runs.push({ ...base[0], text, reading: DomUtils.textContent(child).trim() });
      }
    }
  }

  function visit(node, marks) {
    if (node.type === 'text') addText(node.data, marks);
    else if (node.type !== 'tag') return;
    else if (node.name === 'br') runs.push({ text: '\n' });
    else if (node.name === 'ruby') addReadings(node, marks);
    else if (Object.hasOwn(MARKS, node.name)) {
      const marked = { ...marks, ...MARKS[node.name](node.attribs) };
      for (const child of node.children) visit(child, marked);
    } else {
      endParagraph();
      if (Object.hasOwn(BLOCKS, node.name)) blocks.push(BLOCKS[node.name](node, marks));
      else blocks.push(...blocksOf(node.children, marks));
    }
  }

  for (const node of nodes) visit(node, outerMarks);
  endParagraph();
  return blocks;
}

/** Turns sanitised HTML into quotes, lists, tables and paragraphs of `{ text, ...marks }` runs. */
export const parseRichText = (html) => blocksOf(parseDocument(html).children, {});
