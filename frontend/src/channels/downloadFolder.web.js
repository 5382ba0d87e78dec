/** The browser takes the download over, and shows its progress. */
export async function saveFile({ url, fileName }) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export async function saveBytes(bytes, { fileName, mimeType }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  await saveFile({ url, fileName });
  // Safari reads the address only after its user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}
