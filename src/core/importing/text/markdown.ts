import type { SourceLine } from '../types';

const HEADING = /^(#{1,6}) (.*)$/;
const BOLD_LINE = /^(\*\*|__)([^*_]{1,80})\1:?$|^\*([^*\s][^*]{0,60})\*:?$/;
const IMAGE = /!\[[^[\]]{0,300}\]\([^()]{0,600}\)/g;
const LINK = /\[([^[\]]{1,300})\]\((?:[^()\s]|\([^()\s]{0,100}\)){0,600}(?: "[^"]{0,200}")?\)/g;
const STYLED = /(?<![\p{L}\p{N}*\\])(\*{1,3}|_{1,3}|`)(?![\s*_])([^*_`]{1,400})(?<!\s)\1(?![\p{L}\p{N}*])/gu;
const TAG =
  /<\/?(?:a|b|i|u|p|br|em|strong|span|div|img|sup|sub|small|li|ul|ol)\b[^<>]{0,300}>|<!--[^<>]{0,300}-->/gi;
const TABLE_RULE = /^\|? ?:?-{3,80}:? ?\|[ |:-]*$/;
const FRONT_MATTER_FIELD = /^([\w -]{1,20}): ?["']?(.*?)["']?$/;
const KEPT_FIELD = /serv|yield|time|source|url/i;
const LONGEST_FRONT_MATTER = 40;

function withoutStyling(text: string): string {
  if (!/[*_`[<\\|]/.test(text)) return text;
  const cells = text.startsWith('|') && text.endsWith('|') ? text.replaceAll('|', ' ') : text;
  const plain = cells.replace(IMAGE, '').replace(TAG, '');
  // A credit keeps its address, which becomes the recipe's source.
  return (/^\W*(?:source|from|adapted|via|original)/i.test(plain) ? plain.replaceAll('](', '] (') : plain)
    .replace(LINK, '$1')
    .replace(STYLED, '$2')
    .replace(STYLED, '$2')
    .replace(/\\([*_#.()[\]~-])/g, '$1');
}

/** The title and facts of a `---` block at the top, and how many lines it takes. */
function readFrontMatter(lines: readonly string[]): [SourceLine[], number] {
  const start = lines.findIndex(Boolean);
  const end = lines[start] === '---' ? lines.indexOf('---', start + 1) : -1;
  const block = lines.slice(start + 1, Math.max(end, 0)).filter(Boolean);
  if (block.length > LONGEST_FRONT_MATTER || !/^[a-z_]+: /i.test(block[0] ?? '')) return [[], 0];
  const fields = block.flatMap((line): SourceLine[] => {
    const [, name = '', value = ''] = FRONT_MATTER_FIELD.exec(line) ?? [];
    if (name.toLowerCase() === 'title') return [{ text: value, emphasis: 'title' }];
    return KEPT_FIELD.test(name) ? [{ text: `${name.replaceAll('_', ' ')}: ${value}`, gapBefore: true }] : [];
  });
  return [fields, end];
}

/** Turns Markdown's headings into emphasis and drops the rest of its markup. Other text passes through. */
export function readMarkdown(lines: readonly string[]): SourceLine[] {
  const [fields, start] = readFrontMatter(lines);
  const body = lines.slice(start).flatMap((line, i): SourceLine[] => {
    if (line.includes('|') && TABLE_RULE.test(lines[start + i + 1] ?? '')) return [];
    const [, hashes, heading] = HEADING.exec(line) ?? [];
    if (heading) {
      const text = withoutStyling(heading.replace(/ #{1,6}$/, ''));
      return [{ text, emphasis: hashes === '#' ? 'title' : 'heading' }];
    }
    const text = withoutStyling(line);
    // A picture between two steps is no gap.
    if (line && !text) return [];
    return [BOLD_LINE.test(line) && !/[.!]$|^\d/.test(text) ? { text, emphasis: 'heading' } : { text }];
  });
  return [...fields, ...body];
}
