import { decode } from 'html-entities';
import { LONGEST_PASTED_TEXT } from '../text/splitRecipe';

/** The page's readable text, one block a line. */
export function readableText(html: string): string {
  const text = html
    .replace(/<(script|style|nav|head)\b[^]*?<\/\1>/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/?(?:p|div|li|br|tr|h\d)\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>/g, '');
  const lines = decode(text).split('\n');
  return lines
    .flatMap(line => line.trim() || [])
    .join('\n')
    .slice(0, LONGEST_PASTED_TEXT);
}
