/** False when the browser has no share sheet, or refuses this content. A cancelled sheet counts as shown. */
export async function showShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export function followLink(link: { href: string; download?: string }): void {
  Object.assign(document.createElement('a'), link).click();
}
