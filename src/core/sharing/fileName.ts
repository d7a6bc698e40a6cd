const LONGEST_NAME = 60;

/** A title as a file name that every system accepts. `extension` starts with its dot. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['Recipe'];
  return [...words.join(' ')].slice(0, LONGEST_NAME).join('').trim() + extension;
}
