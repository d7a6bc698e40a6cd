/** Install credentials and library keys are 128 random bits, in lower-case hex. */
export const SECRET = /^[\da-f]{32}$/;

export function formatLibraryKey(key: string): string {
  return key.toUpperCase().replace(/(.{4})(?=.)/g, '$1-');
}

/** The key in a text as people type or paste it, or null. Hex has no O, I or L, so those are digits. */
export function parseLibraryKey(text: string): string | null {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return SECRET.test(key) ? key : null;
}
