import { MAX_READING_BASE } from '@chalkbridge/rules/richText';
import { Node } from '@tiptap/core';
import { TextSelection } from '@tiptap/pm/state';

const ONLY_HAN = /^\p{sc=Han}+$/u;

const textOf = (nodes) =>
  nodes
    .map((node) => node.textContent)
    .join('')
    .trim();
const isBase = ({ nodeName }) => !['RT', 'RP', 'RTC', '#comment'].includes(nodeName);

/** One piece, since a caret inside ruby confuses input methods. It is changed in a sheet. */
export const Reading = Node.create({
  name: 'reading',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    base: { parseHTML: (ruby) => textOf([...ruby.childNodes].filter(isBase)) },
    reading: { parseHTML: (ruby) => textOf([...ruby.querySelectorAll('rt')]) },
  }),
  parseHTML: () => [{ tag: 'ruby', getAttrs: (ruby) => Boolean(ruby.querySelector('rt')) && null }],
  renderHTML: ({ node }) => ['ruby', node.attrs.base, ['rt', node.attrs.reading]],
  renderText: ({ node }) => node.attrs.base,
});

/** HTML lets one ruby hold many pairs, either in turn or with all the bases first. */
export function splitReadings(page) {
  for (const ruby of page.querySelectorAll('ruby')) {
    const readings = [...ruby.querySelectorAll('rt')];
    if (readings.length < 2) continue;
    const bases = [''];
    for (const node of ruby.childNodes) {
      if (isBase(node)) bases[bases.length - 1] += node.textContent;
      if (['RB', 'RT'].includes(node.nodeName)) bases.push('');
    }
    const pairs = bases
      .filter((base) => base.trim())
      .map((base, index) => {
        const pair = page.createElement('ruby');
        pair.append(base, readings[index] ?? '');
        return pair;
      });
    ruby.replaceWith(...pairs);
  }
}

/** The selected reading, or the selected words if they can take one. */
export function selectedReading({ state: { selection, doc } }) {
  if (selection.node?.type.name === Reading.name) return selection.node.attrs;
  const base = doc.textBetween(selection.from, selection.to, '\n', '\n');
  const fits = !base.includes('\n') && [...base].length <= MAX_READING_BASE;
  return { base: fits ? base.trim() : '', reading: '' };
}

/** "nǐ hǎo" over 你好 puts a syllable above each character. */
function pairsOf({ base, reading }) {
  const [characters, syllables] = [[...base], reading.split(/\s+/)];
  if (!ONLY_HAN.test(base) || characters.length !== syllables.length) return [{ base, reading }];
  return characters.map((character, index) => ({ base: character, reading: syllables[index] }));
}

function placeFor(editor) {
  const { selection, doc } = editor.state;
  const { base } = selectedReading(editor);
  if (!base) return { from: selection.to, to: selection.to };
  if (selection.node) return { from: selection.from, to: selection.to };
  // A selection often takes in the space after a word, or the paragraph around it. Those must stay.
  const { from, to } = TextSelection.between(selection.$from, selection.$to);
  const start = from + doc.textBetween(from, to).indexOf(base);
  return { from: start, to: start + base.length };
}

function putInPlace(chain, editor, nodes) {
  const place = placeFor(editor);
  const marks = editor.state.doc.nodeAt(place.from)?.marks.map((mark) => mark.toJSON());
  return chain.insertContentAt(
    place,
    nodes.map((node) => ({ ...node, marks })),
  );
}

export const readingCommands = {
  reading: (chain, pair, editor) =>
    putInPlace(
      chain,
      editor,
      pairsOf(pair).map((attrs) => ({ type: Reading.name, attrs })),
    ),
  removeReading: (chain, _argument, editor) =>
    putInPlace(chain, editor, [{ type: 'text', text: selectedReading(editor).base }]),
};
