import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { cleanRichText } from '../../backend/platform/richText.js';

const clean = (html) => cleanRichText(html).bodyHtml;
const refuses = (html, problem) =>
  assert.throws(() => clean(html), { status: 400, fields: { bodyHtml: problem } });
const cell = (attributes) => `<table><tr><td${attributes}>a</td></tr></table>`;

function cleans(name, pairs) {
  test(name, () => {
    for (const [html, expected = html] of pairs) {
      assert.equal(clean(html), expected);
      assert.equal(clean(expected), expected);
    }
  });
}

cleans('everything that the editor writes is kept', [
  ['<p><strong>Đề</strong> <em>thi</em><br />敬語 &lt;b&gt; &amp; 𠮷</p><p></p>'],
  ['<ol start="3"><li><p>a</p><ul><li><p>b</p></li></ul></li></ol>'],
  ['<blockquote><p><a href="https://example.com/?a=1&amp;b=2">a</a></p></blockquote>'],
  ['<ol start="2" type="A"><li>a</li></ol>'],
  ['<p><a href="mailto:lan@example.com">Lan</a></p>'],
  ['<table><tbody><tr><th colspan="2" rowspan="3"><p>a</p></th></tr></tbody></table>'],
]);

cleans('scripts, styling and embedded things are dropped', [
  ['<p onclick="go()" style="color:red" class="x">a</p><script>go()</script>', '<p>a</p>'],
  ['<style>p{}</style><img src="x" onerror="go()"><iframe src="x"></iframe>a<!-- b -->', 'a'],
  ['<svg><a xlink:href="javascript:go()">a</a></svg><form><input></form>', 'a'],
  ['<b>a</b><i>b</i><u>c</u><font>d</font><o:p></o:p>', '<strong>a</strong><em>b</em><u>c</u>d'],
]);

cleans('divs, headings and preformatted text keep their line breaks', [
  ['<div>a</div><div>b</div>', '<p>a</p><p>b</p>'],
  ['<div>a<div><p>b</p></div>c <i>d</i></div>', '<p>a</p><p>b</p><p>c <em>d</em></p>'],
  ['<h2>Aims</h2><section>b</section>', '<p><strong>Aims</strong></p><p>b</p>'],
  ['<div> <ul><li>a</li></ul> </div>', '<ul><li>a</li></ul>'],
  ['<pre>a\nb</pre>', '<p>a<br />b</p>'],
  ['<dl><dt>a</dt><dd>b</dd></dl>', '<p>a</p><p>b</p>'],
  ['a<hr>b', 'a<p></p>b'],
]);

cleans(
  'a link that is not a whole web or mail address leaves only its words',
  [
    'javascript:go()',
    ' JaVa&#9;Script:go()',
    'data:text/html,a',
    'file:///C:/plan.docx',
    'chalkbridge://settings',
    '/auth/signout',
    '//example.com',
    'https:example.com',
    'plan.html',
    '#_Toc1',
    '',
  ].map((href) => [`<p><a href="${href}">a</a> <b>b</b></p>`, '<p>a <strong>b</strong></p>']),
);

cleans('a dropped link does not disturb the tags after it', [
  ['<p><a href="/a">a</a><em>b</em></p>', '<p>a<em>b</em></p>'],
  ['<a name="a">a</a><p>b</p>', 'a<p>b</p>'],
]);

cleans('spans and list numbers stay within reason', [
  [cell(' colspan="99999999" rowspan="21"'), cell(' colspan="20" rowspan="20"')],
  ...['0', '1', '-3', '2.5', '1e9', 'two', ''].map((span) => [
    cell(` colspan="${span}"`),
    cell(''),
  ]),
  ['<ol type="7" start="-1"><li>a</li></ol>', '<ol><li>a</li></ol>'],
  [`<ol start="${'9'.repeat(400)}"><li>a</li></ol>`, '<ol start="9999"><li>a</li></ol>'],
]);

cleans('text is stored composed, without joining a mark to a tag', [
  ['<p>e&#x302;&#x300;</p>', '<p>ề</p>'],
  ['<p>&#x338; onclick=go() <b>a</b></p>', '<p>\u0338 onclick=go() <strong>a</strong></p>'],
]);

test('a body with nothing to read is refused', () => {
  for (const html of ['<p> &nbsp;<br></p>', '<p>\u200b</p>', '<script>a</script>', '<img src=x>'])
    refuses(html, { code: 'required' });
});

test('nesting is allowed 50 deep and refused beyond', () => {
  const nested = (depth) => `${'<blockquote>'.repeat(depth)}a${'</blockquote>'.repeat(depth)}`;
  assert.equal(clean(nested(50)), nested(50));
  for (const html of [nested(51), '<i>'.repeat(30_000), `${'<blockquote>'.repeat(49)}<h1>a`])
    refuses(html, { code: 'too_deep', limit: 50 });
});

test('HTML that grows past the limit when escaped is refused', () => {
  assert.equal(clean('&'.repeat(20_000)).length, 100_000);
  refuses('&'.repeat(20_001), { code: 'too_long', limit: 100_000 });
});

test('an excerpt is plain text with gaps between blocks and no broken character', () => {
  const html = '<h1>Q&amp;A</h1><ul><li>un<b>do</b></li><li>b</li></ul><div>c</div><div>d</div>';
  assert.equal(cleanRichText(html).excerpt, 'Q&A undo b c d');
  assert.equal(cleanRichText(`a${'𠮷'.repeat(200)}`).excerpt, `a${'𠮷'.repeat(159)}…`);
});

test('any jumble of markup leaves only allowed tags', () => {
  const names = 'p div h1 pre b a ol li table td svg math script style textarea noscript title';
  const piece = fc.constantFrom(
    ...names.split(' ').flatMap((name) => [`<${name}>`, `</${name}>`, `<${name} `]),
    ...['<', '>', '"', '<!--', '-->', '<![CDATA[', '&lt;', '&#0;', '&#xd800;', '&#x338;'],
    ...['onclick=go() ', 'href="javascript:go()" ', 'href="https://example.com" ', 'colspan=7 '],
  );
  const allowed =
    /<\/?(p|strong|a|ol|li|table|td)>|<br \/>|<a href="https:\/\/example\.com">|<td colspan="7">/g;
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20, size: 'max' }), (pieces) => {
      const html = clean(`a${pieces.join('')}`);
      assert.doesNotMatch(html.replace(allowed, ''), /[<>\0]/);
      assert.ok(html.isWellFormed());
    }),
    { numRuns: 3000 },
  );
});
