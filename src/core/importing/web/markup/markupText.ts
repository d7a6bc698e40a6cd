import { decode } from 'html-entities';
import { tidySpaces } from '@/core/importing/text/line';
import { endsSentence, startsLowerCase } from '@/core/importing/text/words';
import { LIMITS } from '@/core/model';
import { parsePage } from '../page/parsePage';
import { isNode } from './jsonLd';

const TAG = /<\/?[a-z][\w:-]{0,20}(?:\s[^<>]*)?\/?>/i;
const MARKDOWN_BOLD = /\*\*(\p{L}[^*]{0,200}[^*\s])\*\*/gu;
/** What a site's database move leaves before a fraction, a degree sign or a fixed space: "1Â½ cups". */
const STRAY_LETTER = /Â(?=[\u00a0°¼-¾])/g;
const LONGEST_VALUE = LIMITS.notesLength;

/** Publishing systems escape text that is already escaped, so "&amp;amp;" is common. */
export function withoutEntities(text: string): string {
  let plain = text;
  for (let round = 0; round < 3 && plain.includes('&'); round += 1) {
    plain = plain.replace(/&#?\w{1,32};/g, entity => decode(entity));
  }
  return plain;
}

/** The plain value of a property, which may be wrapped in a list or in a typed value. */
export function plainValue(property: unknown): string {
  const value: unknown = Array.isArray(property) ? property[0] : property;
  const plain = isNode(value) ? (value['@value'] ?? value.value ?? value.text ?? value.name) : value;
  return typeof plain === 'string' || typeof plain === 'number' ? String(plain) : '';
}

/** The lines of a property's text, without tags or entities. */
export function markupLines(value: string): string[] {
  const text = withoutEntities(value.slice(0, LONGEST_VALUE))
    .replace(MARKDOWN_BOLD, '$1')
    .replace(STRAY_LETTER, '');
  if (!text.includes('<') || !TAG.test(text)) {
    return text.split(/[\n\r]|\\[nr]/).flatMap(line => tidySpaces(line) || []);
  }
  const hasBlocks = /<(?:p|li|br|div)\b/i.test(text);
  return parsePage(hasBlocks ? text : text.replace(/\n/g, '<br>')).lines.map(line => line.text);
}

export function markupLine(value: string): string {
  return /[<&*\\Â]/.test(value) ? markupLines(value).join(' ') : tidySpaces(value);
}

/** Lines, with those joined again that were only wrapped in mid-sentence. */
export function markupParagraphs(value: string): string[] {
  const paragraphs: string[] = [];
  let isOpen = false;
  for (const line of markupLines(value)) {
    paragraphs.push(isOpen && startsLowerCase(line) ? `${paragraphs.pop()} ${line}` : line);
    isOpen = !endsSentence(line) && !line.endsWith(':');
  }
  return paragraphs;
}
