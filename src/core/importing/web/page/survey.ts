import { type Clues, readClues } from '@/core/importing/text/clues';
import { stripMarker } from '@/core/importing/text/markers';
import { type Purpose, purposeOfNames, purposeOfTag } from './names';
import type { Page, PageElement } from './page';

/** For each purpose, the nearest element at or above a given one that serves it, and the nearest of these purposes. */
export type Boxes = Partial<Record<Purpose, PageElement>> & { innermost?: Purpose };

/** A page with what its elements are for and what its lines look like, each worked out once. */
export interface Survey extends Page {
  boxesOf(element: PageElement): Boxes;
  cluesOf(text: string): Clues;
}

function remembering<Value>(work: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return key => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key) as Value;
  };
}

export function surveyPage(page: Page): Survey {
  const named = remembering(purposeOfNames);
  function purposeOf({ tag, names, attributes: { itemprop } }: PageElement): Purpose | null {
    const tagged = purposeOfTag(tag);
    return tagged === undefined ? (itemprop && named(itemprop.toLowerCase())) || named(names) : tagged;
  }
  const boxes: Boxes[] = [];
  for (const element of page.elements) {
    const outer = boxes[element.parent?.index ?? 0] ?? {};
    const purpose = element.endLine > element.firstLine ? purposeOf(element) : null;
    boxes.push(purpose ? { ...outer, [purpose]: element, innermost: purpose } : outer);
  }
  return {
    ...page,
    boxesOf: element => boxes[element.index] ?? {},
    cluesOf: remembering(text => readClues({ ...stripMarker(text), width: text.length })),
  };
}

/** The nearest box around an element that is no part of the recipe. */
export function strayBox(survey: Survey, element: PageElement): PageElement | undefined {
  const { clutter, elsewhere } = survey.boxesOf(element);
  return (clutter?.index ?? -1) > (elsewhere?.index ?? -1) ? clutter : elsewhere;
}
