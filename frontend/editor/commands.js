import { mentionCommands, nameBeingTyped } from './mention.js';
import { pictureCommands } from './picture.js';
import { readingCommands, selectedReading } from './reading.js';

const FORMATS = [
  'bold',
  'italic',
  'underline',
  'reading',
  'picture',
  'bulletList',
  'orderedList',
  'blockquote',
  'link',
  'table',
];

export const describeSelection = (editor) => ({
  formats: FORMATS.filter((format) => editor.isActive(format)),
  href: editor.getAttributes('link').href,
  description: editor.state.selection.node?.attrs.description,
  nameBeingTyped: nameBeingTyped(editor),
  ...selectedReading(editor),
});

function link(chain, href, editor) {
  if (!editor.state.selection.empty || editor.isActive('link'))
    return chain.extendMarkRange('link').setLink({ href });
  return chain.insertContent([
    {
      type: 'text',
      text: href.replace(/^mailto:/, ''),
      marks: [{ type: 'link', attrs: { href } }],
    },
    { type: 'text', text: ' ' },
  ]);
}

/** What the app's toolbar can ask for. Each adds its steps to a chain of editor commands. */
export const COMMANDS = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  blockquote: (chain) => chain.toggleBlockquote(),
  link,
  unlink: (chain) => chain.unsetLink(),
  table: (chain) => chain.insertTable({ rows: 3, cols: 2, withHeaderRow: true }),
  addRow: (chain) => chain.addRowAfter(),
  addColumn: (chain) => chain.addColumnAfter(),
  deleteRow: (chain) => chain.deleteRow(),
  deleteColumn: (chain) => chain.deleteColumn(),
  deleteTable: (chain) => chain.deleteTable(),
  ...readingCommands,
  ...pictureCommands,
  ...mentionCommands,
};
