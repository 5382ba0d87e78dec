import { Decoration, DecorationSet } from '@tiptap/pm/view';

const SIDED_BLOCKS = ['listItem', 'blockquote'];

/** Puts a list's markers and a quotation's bar on the side where the words begin. */
export function followDirection({ doc }) {
  const sided = [];
  doc.descendants((block, start) => {
    if (SIDED_BLOCKS.includes(block.type.name))
      sided.push(Decoration.node(start, start + block.nodeSize, { dir: 'auto' }));
  });
  return DecorationSet.create(doc, sided);
}
