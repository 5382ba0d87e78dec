import { editor, pasteInto } from './editor.js';
import { button, expect, field, test } from './fixtures.js';

async function startWriting(page) {
  await field(page, 'Title').fill('A formatted question');
  const body = editor(page, 'Details');
  await body.click();
  return body;
}

async function postedHtml(page, member) {
  await button(page, 'Post').click();
  await expect(page.getByRole('heading', { name: 'A formatted question' })).toBeVisible();
  const [{ id }] = (await member.get('/threads')).items;
  return (await member.get(`/threads/${id}`)).bodyHtml.replace(/(<p><\/p>)+$/, '');
}

async function toggle(page, name, pressed = true) {
  await button(page, name).click();
  await expect(button(page, name)).toHaveAttribute('aria-pressed', String(pressed));
}

test('the toolbar formats a post, under a policy that forbids inline scripts', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('threads/new', lan);
  const body = await startWriting(page);
  const type = (text) => page.keyboard.type(text);

  await type('I __ to __ school. *He go* ');
  await toggle(page, 'Bold');
  await toggle(page, 'Italic');
  await type('goes');
  await toggle(page, 'Bold', false);
  await toggle(page, 'Italic', false);
  await type('\n');
  for (const format of ['Bulleted list', 'Numbered list', 'Quote']) {
    await toggle(page, format);
    await type(`${format}\n\n`);
  }

  await button(page, 'Link').click();
  await field(page, 'Web or e-mail address').fill('my plan');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('Enter an address such as');
  await field(page, 'Web or e-mail address').fill('example.com/plan');
  await button(page, 'Done').click();
  await expect(body.getByRole('link')).toBeVisible();
  await expect(body).toBeFocused();

  await toggle(page, 'Table');
  await type('Stage');
  await button(page, 'Add row').click();
  await button(page, 'Add column').click();
  await expect(body.locator('th, td')).toHaveCount(12);
  await body.locator('td').last().click();
  await button(page, 'Delete column').click();
  await button(page, 'Delete row').click();
  await expect(body.locator('th, td')).toHaveCount(6);

  const emptyRow = '<tr><td><p></p></td><td><p></p></td></tr>';
  expect(await postedHtml(page, lan)).toBe(
    [
      '<p>I __ to __ school. *He go* <strong><em>goes</em></strong></p>',
      '<ul><li><p>Bulleted list</p></li></ul><ol><li><p>Numbered list</p></li></ol>',
      '<blockquote><p>Quote</p></blockquote>',
      '<p><a href="https://example.com/plan">https://example.com/plan</a> </p>',
      `<table><tbody><tr><th><p>Stage</p></th><th><p></p></th></tr>${emptyRow.repeat(2)}</tbody></table>`,
    ].join(''),
  );
  const post = page.getByRole('article');
  await expect(post.getByRole('link', { name: 'example.com' })).toHaveAttribute(
    'href',
    'https://example.com/plan',
  );
  await expect(post.getByRole('listitem')).toHaveText(['•Bulleted list', '1.Numbered list']);
  await expect(post.getByRole('columnheader')).toHaveText(['Stage', '']);
});

const wordItem = (list, level, marker, text) =>
  `<p class=MsoListParagraph style='text-indent:-.25in;mso-list:${list} level${level} lfo1'><![if !supportLists]><span
  style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;
  </span></span></span><![endif]>${text}<o:p></o:p></p>\n`;

const FROM_WORD = `<html><head><style>p.MsoNormal{margin:0}</style></head><body><!--StartFragment-->
  <h1>Mục tiêu<o:p></o:p></h1><p class=MsoNormal><o:p>&nbsp;</o:p></p>
  ${wordItem('l0', 1, '·', 'Nghe')}${wordItem('l0', 2, 'o', '<i>Ý chính</i>')}${wordItem('l0', 1, '·', 'Nói')}
  ${wordItem('l1', 1, '1.', 'Khởi động')}
  <p class=MsoNormal><span style='color:red;font-size:20pt'>Năm\nphút</span></p>
  ${wordItem('l1', 1, '2.', 'Luyện tập')}${wordItem('l1', 2, 'A.', 'go')}${wordItem('l1', 2, 'B.', 'goes')}
  ${wordItem('l2', 1, 'II.', 'Dặn dò')}<!--EndFragment--></body></html>`;

const docsLine = (text, style = 'font-weight:400') =>
  `<p dir="ltr" style="line-height:1.38"><span style="font-size:11pt;${style};white-space:pre-wrap">${text}</span></p>`;

const FROM_GOOGLE_DOCS = `<meta charset="utf-8"><b style="font-weight:normal" id="docs-internal-guid-1">${[
  docsLine('Aims', 'font-weight:700'),
  `<br><ul><li>${docsLine('Read')}</li><ul><li>${docsLine('Skim', 'font-style:italic')}</li></ul></ul>`,
].join('')}</b><br class="Apple-interchange-newline">`;

test('input methods compose, and pastes from Word and Google Docs stay tidy', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('threads/new', lan);
  const body = await startWriting(page);

  const input = await page.context().newCDPSession(page);
  for (const steps of [
    ['v', 'vi', 'vie', 'viê', 'viêt', 'việt'],
    ['n', 'に', 'にほ', 'にほん', '日本'],
  ]) {
    for (const text of steps) {
      const caret = { selectionStart: text.length, selectionEnd: text.length };
      await input.send('Input.imeSetComposition', { text, ...caret });
    }
    await input.send('Input.insertText', { text: steps.at(-1) });
  }
  await page.keyboard.press('Enter');
  await pasteInto(body, 'TP. Hồ Chí Minh', 'text/plain');
  await page.keyboard.press('Enter');
  await pasteInto(body, FROM_WORD);
  await body.locator('p').last().click();
  await expect(button(page, 'Numbered list')).toHaveAttribute('aria-pressed', 'false');
  await pasteInto(body, FROM_GOOGLE_DOCS);

  expect(await postedHtml(page, lan)).toBe(
    [
      '<p>việt日本</p><p>TP. Hồ Chí Minh</p><p><strong>Mục tiêu</strong></p>',
      '<ul><li><p>Nghe</p><ul><li><p><em>Ý chính</em></p></li></ul></li><li><p>Nói</p></li></ul>',
      '<ol><li><p>Khởi động</p></li></ol><p>Năm phút</p><ol start="2"><li><p>Luyện tập</p>',
      '<ol type="A"><li><p>go</p></li><li><p>goes</p></li></ol></li></ol>',
      '<ol start="2" type="I"><li><p>Dặn dò</p></li></ol>',
      '<p><strong>Aims</strong></p><ul><li><p>Read</p><ul><li><p><em>Skim</em></p></li></ul></li></ul>',
    ].join(''),
  );
});
