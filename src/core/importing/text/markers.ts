export interface MarkedText {
  /** The line without its marker. Empty when the marker stands alone, as "Step 2" may. */
  text: string;
  marker: 'bullet' | 'number' | null;
}

const STEP_WORD = 'step|étape|etape|schritt|paso|passo|passaggio|stap|steg|trinn?|krok';
const PICTURE = '\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{Regional_Indicator}\\uFE0F\\u200D';
// Word's bullets are private-use characters.
const SHAPE = '•‣⁃∙·\\u2190-\\u21FF\\u25A0-\\u25FF\\u2610-\\u2612\\u2713-\\u27BF\\uE000-\\uF8FF';

export const BULLET = `(?![©®™])[${SHAPE}${PICTURE}]`;
const BULLETS = new RegExp(
  `^(?:(?:${BULLET}|\\[[ xX]?\\]|[-–—](?![-–—])|[*+](?= |$)|\\*(?=\\d)|o(?= \\d)) ?){1,12}`,
  'u',
);
const NUMBER = new RegExp(
  `^(?:${[
    `(?:${STEP_WORD}) ?\\d{1,2}(?!\\d)(?: ?(?:/|of) ?\\d{1,2})? ?[.:)–—-]?`,
    `\\d{1,2}\\.? (?:${STEP_WORD})(?:[.:]|$)`,
    // "1.5 cups" and "1) 2 eggs" differ by the space.
    '\\(?\\d{1,2} ?(?:\\.[-)]?|\\))(?= |$|\\p{L})',
    '0\\d(?= \\p{L}|$)',
    '\\d\\uFE0F?\\u20E3',
    '[①-⑳❶-❿➀-➓🔟]',
  ].join('|')}) ?`,
  'iu',
);

/** Takes a bullet, checkbox, emoji or step number off the front of a trimmed line. */
export function stripMarker(line: string): MarkedText {
  const bullet = NUMBER.test(line) ? '' : (BULLETS.exec(line)?.[0] ?? '');
  const rest = line.slice(bullet.length);
  const number = NUMBER.exec(rest)?.[0] ?? '';
  return { text: rest.slice(number.length), marker: number ? 'number' : bullet ? 'bullet' : null };
}
