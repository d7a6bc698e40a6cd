import { findLink } from '@/core/links';
import type { ImportedRecipe } from '../types';
import { type Facts, readFacts } from './facts';
import type { Layout } from './places';
import type { PlacedLine } from './roles';

/** A page states times for other recipes too, so the statement nearest to the lists wins. */
function nearestFact(lines: readonly PlacedLine[], name: keyof Facts): number | null {
  const listStart = lines.findIndex(line => line.list);
  let [value, nearest]: [number | null, number] = [null, Infinity];
  lines.forEach(({ facts, role, text }, i) => {
    if (facts?.[name] == null || role !== 'skipped') return;
    // "Yield: 2 pizzas" stands in for servings only where none are given.
    const distance = Math.abs(i - listStart) + (/^(?:yield|makes)/i.test(text) ? 3 : 0);
    if (distance < nearest) [value, nearest] = [facts[name], distance];
  });
  return value;
}

/** Cookbooks end the last step with "Serves 6." */
function closingServings(lines: readonly PlacedLine[]): number | null {
  const lastStep = lines.filter(line => line.list === 'steps').at(-1);
  return readFacts(lastStep?.text.split('. ').at(-1) ?? '')?.servings ?? null;
}

/** A page is full of links, so there only one that opens its line or is credited counts. */
function findSource(lines: readonly PlacedLine[], { isPage }: Layout): string | null {
  for (const { text, role, isRemark } of lines) {
    const mayCredit = role === 'skipped' && (isRemark || !isPage) && /https?:|www\./i.test(text);
    const link = mayCredit ? findLink(text) : null;
    if (link) return link;
  }
  return null;
}

export function readDetails(
  lines: readonly PlacedLine[],
  layout: Layout,
): Facts & Pick<ImportedRecipe, 'sourceUrl'> {
  return {
    servings: nearestFact(lines, 'servings') ?? closingServings(lines),
    prepMin: nearestFact(lines, 'prepMin'),
    cookMin: nearestFact(lines, 'cookMin'),
    sourceUrl: findSource(lines, layout),
  };
}
