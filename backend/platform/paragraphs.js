import { DomUtils } from 'htmlparser2';

const HEADING = /^h[1-6]$/;
const ON_ITS_OWN_LINE =
  /^(p|h[1-6]|div|pre|address|article|aside|center|d[dlt]|details|fig(ure|caption)|footer|header|hr|main|nav|section|summary)$/;
const STRUCTURE = /^(ul|ol|li|blockquote|table|thead|tbody|tfoot|tr|th|td)$/;

const element = (name, children = []) => ({ type: 'tag', name, attribs: {}, children });

const isBlock = (node) =>
  node.type === 'tag' &&
  (node.name === 'p' || STRUCTURE.test(node.name) || node.children.some(isBlock));

const isBlank = (node) => node.type === 'text' && !node.data.trim();

const withLineBreaks = (text) =>
  text.data
    .split('\n')
    .flatMap((data) => [element('br'), { type: 'text', data }])
    .slice(1);

/** Blocks stay as they are, and each stretch of text between them is wrapped. */
function wrapLooseText(nodes, wrap) {
  const groups = [];
  for (const node of nodes) {
    if (isBlock(node)) groups.push(node);
    else if (Array.isArray(groups.at(-1))) groups.at(-1).push(node);
    else if (!isBlank(node)) groups.push([node]);
  }
  if (groups.length === 0) return [element('p')];
  return groups.map((group) => (Array.isArray(group) ? wrap(group) : group));
}

function reshape(node, keepsLines) {
  if (node.type === 'text' && keepsLines) return withLineBreaks(node);
  if (node.type !== 'tag') return node;
  const children = node.children.flatMap((child) =>
    reshape(child, keepsLines || node.name === 'pre'),
  );
  if (!ON_ITS_OWN_LINE.test(node.name)) return Object.assign(node, { children });
  return wrapLooseText(children, (words) =>
    element('p', HEADING.test(node.name) ? [element('strong', words)] : words),
  );
}

/** Turns divs, headings and the like into paragraphs, since dropping their tags would join lines. */
export const asParagraphs = (nodes) =>
  DomUtils.getOuterHTML(
    nodes.flatMap((node) => reshape(node, false)),
    { encodeEntities: 'utf8' },
  );
