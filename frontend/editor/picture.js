import { Node } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';
import { tellApp } from './bridge.js';

// The address comes from the app, never from the HTML: a draft's would expire, and a paste's could be anyone's.
function drawPicture({ node: { attrs } }) {
  const dom = document.createElement('figure');
  const image = Object.assign(document.createElement('img'), { alt: '' });
  image.dataset.picture = attrs.fileKey;
  const caption = document.createElement('figcaption');
  caption.append(attrs.description);
  dom.append(image, caption);
  tellApp('pictureWanted', attrs.fileKey);
  return { dom };
}

export function showPicture({ fileKey, url }) {
  for (const image of document.images) if (image.dataset.picture === fileKey) image.src = url;
}

export const pictureFormat = (isAllowed) =>
  Node.create({
    name: 'picture',
    group: 'block',
    atom: true,
    addAttributes: () => ({
      fileKey: { parseHTML: (image) => image.dataset.picture },
      description: { parseHTML: (image) => image.alt },
    }),
    parseHTML: () => [
      {
        tag: 'img',
        getAttrs: ({ dataset }) => isAllowed() && /^\d+$/.test(dataset.picture) && null,
      },
    ],
    renderHTML: ({ node: { attrs } }) => [
      'img',
      { 'data-picture': attrs.fileKey, alt: attrs.description },
    ],
    addNodeView: () => drawPicture,
  });

// The caret ends below the picture, so that typing does not replace it.
export const pictureCommands = {
  picture: (chain, attrs, editor) =>
    chain.insertContentAt(editor.state.selection.to, [
      { type: 'picture', attrs },
      { type: 'paragraph' },
    ]),
  describePicture: (chain, description) =>
    chain
      .updateAttributes('picture', { description })
      .command(({ tr }) => tr.setSelection(Selection.near(tr.selection.$to))),
  removePicture: (chain) => chain.deleteSelection(),
};
