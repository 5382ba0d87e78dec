/** The text area inside a rich-text field's frame. */
export const editor = (page, label) =>
  page.locator('iframe:visible').contentFrame().getByRole('textbox', { name: label });

export const pasteInto = (textArea, html) =>
  textArea.evaluate((element, content) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', content);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, html);
