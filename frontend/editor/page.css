html {
  height: 100%;
  background: var(--card);
  color: var(--text);
  color-scheme: var(--scheme);
  font:
    var(--size) / 1.5 Inter,
    InterVietnamese,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  cursor: text;
}

body,
p,
ul,
ol,
blockquote {
  margin: 0;
}

/* A wide table scrolls here, since this is the part that the keyboard can reach. */
.ProseMirror {
  overflow-x: auto;
  padding: 12px;
  outline: none;
  caret-color: var(--primary);
}

:is(.ProseMirror, blockquote) > * + * {
  margin-top: 8px;
}

p {
  unicode-bidi: plaintext;
}

ul,
ol {
  padding: 0;
}

li {
  margin-inline-start: 1.75em;
}

blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--border);
}

a,
[data-mention] {
  color: var(--primary);
}

[data-mention] {
  font-weight: 600;
  unicode-bidi: isolate;
}

rt {
  padding-inline: 1px;
  font-size: 0.7em;
}

figure {
  margin: 0;
}

figure,
ruby {
  cursor: pointer;
}

figure img {
  display: block;
  width: 100%;
  height: 140px;
  border-radius: 8px;
  background: var(--chip);
  object-fit: contain;
}

figcaption {
  color: var(--secondary);
  font-size: 0.875em;
}

.ProseMirror-selectednode {
  border-radius: 4px;
  outline: 2px solid var(--primary);
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

th,
td {
  padding: 8px;
  border: 1px solid var(--border);
  text-align: start;
  vertical-align: top;
}

th {
  background: var(--background);
}

.selectedCell {
  background: var(--tint);
}

/* Fixed, since the scrolling part is one line tall and would cut off a second. */
p.is-editor-empty:only-child::before {
  content: attr(data-placeholder);
  position: fixed;
  inset-inline: 12px;
  color: var(--secondary);
  pointer-events: none;
}
