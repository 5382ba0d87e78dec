import { TableKit } from '@tiptap/extension-table';
import { Placeholder } from '@tiptap/extensions';
import StarterKit from '@tiptap/starter-kit';
import { mentionFormat } from './mention.js';
import { pictureFormat } from './picture.js';
import { Reading } from './reading.js';

// Tiptap's numbered list guesses lists in pasted plain text, and would make one of "TP. Hồ Chí Minh".
const Basics = StarterKit.extend({
  addExtensions() {
    return this.parent().map((format) =>
      format.name === 'orderedList' ? format.extend({ addProseMirrorPlugins: () => [] }) : format,
    );
  },
});

/** What can be written. Anything that the server's allow-list would drop is switched off. */
export const formats = ({ placeholder, allowsEmbeds }) => [
  Basics.configure({
    code: false,
    codeBlock: false,
    heading: false,
    horizontalRule: false,
    strike: false,
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      HTMLAttributes: { target: null, rel: null },
    },
  }),
  TableKit.configure({ table: { cellMinWidth: 120 } }),
  Reading,
  pictureFormat(allowsEmbeds),
  mentionFormat(allowsEmbeds),
  Placeholder.configure({ placeholder }),
];
