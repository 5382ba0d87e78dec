import { Editor } from '@tiptap/core';
import { listenToApp, tellApp } from './bridge.js';
import { COMMANDS, describeSelection } from './commands.js';
import { addInter } from './font.js';
import { formats } from './formats.js';
import { tidyPaste } from './paste.js';

const element = document.getElementById('editor');
let placeholder = '';
let lastSelection;

function reportSelection() {
  const selection = describeSelection(editor);
  if (JSON.stringify(selection) === JSON.stringify(lastSelection)) return;
  lastSelection = selection;
  tellApp('selection', selection);
}

const editor = new Editor({
  element,
  extensions: formats({ placeholder: () => placeholder }),
  // Teachers type gaps as "___" and mark wrong sentences with "*", so neither may turn into emphasis.
  enableInputRules: ['bulletList', 'orderedList'],
  enablePasteRules: ['link'],
  editorProps: { transformPastedHTML: tidyPaste },
})
  .on('update', () => tellApp('change', editor.getText().trim() && editor.getHTML()))
  .on('transaction', reportSelection)
  .on('focus', () => tellApp('focus'))
  .on('blur', () => tellApp('blur'));

listenToApp({
  configure({ label, invalid, variables, ...texts }) {
    placeholder = texts.placeholder ?? '';
    for (const [name, value] of Object.entries(variables))
      document.documentElement.style.setProperty(`--${name}`, value);
    editor.view.setProps({
      attributes: {
        role: 'textbox',
        'aria-multiline': true,
        'aria-label': label,
        'aria-invalid': invalid,
      },
    });
  },
  load: (html) =>
    editor.chain().setMeta('addToHistory', false).setContent(html, { emitUpdate: false }).run(),
  focus: () => editor.commands.focus(),
  blur: () => editor.view.dom.blur(),
  run: ({ command, argument }) => COMMANDS[command](editor.chain().focus(), argument, editor).run(),
});

addInter();
new ResizeObserver(() => tellApp('height', element.offsetHeight)).observe(element);

// The field is taller than a short text, and a tap anywhere in it should start the typing.
document.addEventListener('click', ({ target }) => {
  if (target === document.documentElement) editor.commands.focus('end');
});

tellApp('ready');
