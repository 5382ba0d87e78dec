/** The text area inside a rich-text field's frame. */
export const editor = (page, label) =>
  page.locator('iframe:visible').contentFrame().getByRole('textbox', { name: label });

export const pasteInto = (textArea, content, type = 'text/html') =>
  textArea.evaluate(
    (element, entry) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(...entry);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
    },
    [type, content],
  );
