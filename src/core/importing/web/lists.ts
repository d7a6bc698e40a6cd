import { isSectionHeading } from '@/core/sectionHeading';
import type { ImportedLine } from '../types';

export type ListKind = 'ingredients' | 'steps';

export function headingLine(name: string): ImportedLine {
  return { text: /[:：]$/.test(name) ? name : `${name.replace(/ ?[.–—-]$/, '')}:` };
}

export function fitsHeading(name: string): boolean {
  return isSectionHeading(`${name}:`);
}

/** A list without its section headings. */
export function entriesOf(list: readonly ImportedLine[]): ImportedLine[] {
  return list.filter(line => !isSectionHeading(line.text));
}
