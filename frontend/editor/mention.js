import { Node } from '@tiptap/core';

// After a Latin letter or a digit, "@" belongs to an e-mail address. A name may have several words.
const BEING_TYPED = /(?:^|[^\p{sc=Latin}\d._-])[@＠]((?:[^\s@＠]{1,20} ?){0,4})$/u;

const textBeforeCaret = ({ state: { selection } }) =>
  selection.$from.parent.textBetween(0, selection.$from.parentOffset, '\n', '\n');

export const mentionFormat = (isAllowed) =>
  Node.create({
    name: 'mention',
    group: 'inline',
    inline: true,
    atom: true,
    addAttributes: () => ({
      userId: { parseHTML: (span) => span.dataset.mention },
      label: { parseHTML: (span) => span.textContent },
    }),
    parseHTML: () => [{ tag: 'span[data-mention]', getAttrs: () => isAllowed() && null }],
    renderHTML: ({ node }) => ['span', { 'data-mention': node.attrs.userId }, node.attrs.label],
    renderText: ({ node }) => node.attrs.label,
  });

/** What follows an "@" just before the caret. */
export const nameBeingTyped = (editor) =>
  editor.state.selection.empty ? textBeforeCaret(editor).match(BEING_TYPED)?.[1] : undefined;

export const mentionCommands = {
  mention: (chain, _argument, editor) =>
    chain.insertContentAt(editor.state.selection.to, {
      type: 'text',
      text: /\S$/.test(textBeforeCaret(editor)) ? ' @' : '@',
    }),

  completeMention(chain, { userId, displayName }, editor) {
    const { to } = editor.state.selection;
    const typed = nameBeingTyped(editor);
    return chain.insertContentAt({ from: typed === undefined ? to : to - typed.length - 1, to }, [
      { type: 'mention', attrs: { userId, label: `@${displayName}` } },
      { type: 'text', text: ' ' },
    ]);
  },
};
