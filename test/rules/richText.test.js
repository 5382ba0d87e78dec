import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '@chalkbridge/rules/problems';
import { linkInput } from '@chalkbridge/rules/editorInputs';
import { listCounter } from '@chalkbridge/rules/richText';
import { parseRichText } from '../../frontend/src/components/editor/parseRichText.js';

const paragraph = (text) => ({ type: 'paragraph', runs: [{ text }] });

test('an address is understood as people type it', () => {
  const read = (href) => check(linkInput, { href });
  assert.equal(read(' example.com/a?b=c@d ').value.href, 'https://example.com/a?b=c@d');
  assert.equal(read('Https://example.com').value.href, 'Https://example.com');
  assert.equal(read('lan@example.com').value.href, 'mailto:lan@example.com');
  for (const href of ['javascript:a.b()', 'lesson plan', '/app/settings', 'https://'])
    assert.equal(read(href).fields.href.code, 'bad_link_address');
});

test('lists count in letters and Roman numerals, and in digits past their end', () => {
  const items = [
    ['A', 2],
    ['a', 27],
    ['I', 14],
    ['i', 9],
    ['I', 40],
    [undefined, 3],
  ];
  assert.equal(items.map((item) => listCounter(...item)).join(' '), 'B 27 XIV ix 40 3');
});

test('nested marks become flat runs, and only a safe link can be opened', () => {
  const html =
    '<p> a\n <strong>b <em>c</em></strong><br /> <a href="https://example.com">d</a><a href="tel:1">&lt;e</a></p><p></p>';
  assert.deepEqual(parseRichText(html), [
    {
      type: 'paragraph',
      runs: [
        { text: 'a ' },
        { text: 'b ', bold: true },
        { text: 'c', bold: true, italic: true },
        { text: '\n' },
        { text: 'd', href: 'https://example.com' },
        { text: '<e' },
      ],
    },
  ]);
});

test('words outside their proper tags are still drawn', () => {
  assert.deepEqual(parseRichText('a<ol start="4" type="a">b<li>c</li></ol><td>d</td>'), [
    paragraph('a'),
    {
      type: 'list',
      numbering: { type: 'a', start: 4 },
      items: [[paragraph('b')], [paragraph('c')]],
    },
    paragraph('d'),
  ]);
});

test('cells beside and below merged cells keep their columns', () => {
  const [table] = parseRichText(
    '<table><tr><td rowspan="2">a</td><td colspan="2">b</td></tr><tr><td>c</td><td>d</td></tr><tr><td>e</td></tr></table>',
  );
  const describe = ({ column, blocks }) => `${column}${blocks[0]?.runs[0].text ?? '^'}`;
  assert.equal(table.columnCount, 3);
  assert.deepEqual(
    table.rows.map((cells) => cells.map(describe).join(' ')),
    ['0a 1b', '0^ 1c 2d', '0e'],
  );
});
