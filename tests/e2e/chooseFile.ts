/** Presses "Choose file" and picks a path, or a file with the given text. */
export async function chooseFile(page, { path = undefined, text = '' }) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file', exact: true }).click();
  await (
    await chooser
  ).setFiles(path ?? { name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export function bookmarksFile(links) {
  const anchors = links.map(([title, url]) => `<DT><A HREF="${url}" ADD_DATE="1">${title}</A>`);
  return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Bookmarks</H1>\n<DL><p><DT><H3>Cooking</H3>\n<DL><p>\n${anchors.join('\n')}\n</DL><p></DL><p>`;
}
