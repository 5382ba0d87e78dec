import { Editor } from '@tiptap/core';
import { listenToApp, tellApp } from './bridge.js';
import { COMMANDS, describeSelection } from './commands.js';
import { followDirection } from './direction.js';
import { addInter } from './font.js';
import { formats } from './formats.js';
import { tidyPaste, tidyStored } from './paste.js';
import { showPicture } from './picture.js';

const element = document.getElementById('editor');
let placeholder = '';
let allowsEmbeds = false;
let lastSelection;

const isBlank = () => !editor.getText().trim() && !element.querySelector('figure');

function reportSelection() {
  const selection = describeSelection(editor);
  if (JSON.stringify(selection) === JSON.stringify(lastSelection)) return;
  lastSelection = selection;
  tellApp('selection', selection);
}

function openTapped(view, _position, { type: { name } }, start) {
  if (!['reading', 'picture'].includes(name)) return false;
  editor.commands.setNodeSelection(start);
  tellApp('tapped', name);
  return true;
}

const editor = new Editor({
  element,
  extensions: formats({ placeholder: () => placeholder, allowsEmbeds: () => allowsEmbeds }),
  // Teachers type gaps as "___" and mark wrong sentences with "*", so neither may turn into emphasis.
  enableInputRules: ['bulletList', 'orderedList'],
  enablePasteRules: ['link'],
  editorProps: {
    transformPastedHTML: tidyPaste,
    handleClickOn: openTapped,
    decorations: followDirection,
  },
})
  .on('update', () => tellApp('change', isBlank() ? '' : editor.getHTML()))
  .on('transaction', reportSelection)
  .on('focus', () => tellApp('focus'))
  .on('blur', () => tellApp('blur'));

listenToApp({
  configure({ label, invalid, variables, withEmbeds, ...texts }) {
    allowsEmbeds = Boolean(withEmbeds);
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
    editor
      .chain()
      .setMeta('addToHistory', false)
      .setContent(tidyStored(html), { emitUpdate: false })
      .run(),
  showPicture,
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
