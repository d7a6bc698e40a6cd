import { LIMITS } from '@/core/model';
import { findDurations } from '@/core/quantities/durations';
import { numberAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { foldForSearch } from '@/core/search';

export interface Facts {
  servings: number | null;
  prepMin: number | null;
  cookMin: number | null;
}

// Patterns read folded text: no case and no accents.
const TIME_OF = '(?:(?:temps|tiempo|tempo) d[ei] )?';
const LABELS = {
  prepMin: `(?:prep(?:aration|aracion|arazione|aracao|aro|are)?|active|hands[- ]on)(?:[ -]time| in)?|(?:vorbereitung|zubereitung|arbeit|voorbereiding|bereiding)(?:s?zeit|stijd)?|voorbereiden`,
  cookMin: `(?:cooks?|cooking|bake|baking)(?:[ -]time| in)?|cuisson|coccion|cocinado|cottura|cozimento|cozedura|(?:koch|back|gar)zeit|(?:kook|oven|bak)tijd`,
  otherTime: `(?:total|totale|additional|inactive|rest|resting|chill|chilling|cooling|rise|rising|marinate|marinating)(?: time)?|ready in|time|duree|repos|reposo|riposo|(?:gesamt|ruhe)zeit|dauer|(?:tiempo|tempo|temps)(?: totale?)?|totale tijd|wachttijd`,
  servings: `serves|servings?|yields?|makes|feeds|portions?|parts|personnes|portionen|personen|ergibt|raciones|porciones|comensales|porzioni|dosi(?: per)?|rendimento|rende|porcoes|serve|porties|portioner|porsjoner`,
};
const KINDS = Object.keys(LABELS) as (keyof typeof LABELS)[];
const LABEL = new RegExp(
  `(?<!\\p{L})${TIME_OF}(?:${KINDS.map(kind => `(${LABELS[kind]})`).join('|')})(?!\\p{L})`,
  'gu',
);
const EATERS =
  /(?<![\d.,/])(\d{1,3})(?: ?(?:-|–|to|a|bis) ?\d{1,3})? ?(?:servings?|serving\(s\)|people|persons?|portions?|pers|personnes?|parts(?! \p{L})|personen|portion(?:en|er)|personas|raciones|porciones|comensales|persone|porzioni|pessoas|porcoes|doses|porties|porsjoner|personer|porcii|porc[ej]\p{L}*|osob\p{L}*|szemelyre|adag)(?!\p{L})/u;
const BEFORE_VALUE = /^[^\p{L}\p{N}]*(?:(?:about|approx|around|ca|env|environ|etwa|up to|ate|for)\b[. ]*)?/u;
const LONGEST_FACT_LINE = 160;
/** A line with more words than this besides its labels and values is a sentence. */
const MOST_OTHER_WORDS = 3;

/** "1 hr 10 mins" as 70. Cards repeat the unit for screen readers ("2 hours hrs"), and some write "20M". */
export function readMinutes(text: string): number | null {
  const plain = text
    .replace(/\b(hours?|minutes?) (?:hours?|hrs?|minutes?|mins?)\b/gi, '$1')
    .replace(/^(\d\d?):(\d\d)(?! ?[hm])/, '$1 h $2 min');
  const [duration] = findDurations(plain.replace(/(\d) ?m\b/gi, '$1 min').replace(/, (?=\d)/, ' '));
  const minutes = duration && Math.round(duration.seconds / 60);
  return minutes !== undefined && minutes <= LIMITS.minutes ? minutes : null;
}

function countAt(value: string): number | null {
  const number = numberAt(value, 0);
  if (!number || !(number.value > 0 && number.value <= LIMITS.servings)) return null;
  // "Makes 2 cups" tells how much, not for how many.
  const kind = unitAt(value, number.end + Number(value[number.end] === ' '))?.kind;
  return kind && kind !== 'piece' ? null : number.value;
}

/** Whether the line is only a label, whose value a card puts on the next line. */
export function isFactLabel(text: string): boolean {
  return text.length < 30 && /^[\s:]*$/.test(foldForSearch(text).replace(LABEL, '')) && /\p{L}/u.test(text);
}

/** What a line such as "Serves 4 | Prep: 10 min" states. Null when it is no such line; a total time states nothing. */
export function readFacts(line: string): Facts | null {
  if (line.length > LONGEST_FACT_LINE) return null;
  const text = foldForSearch(line.replace(/(\p{Ll}(?=\p{Lu})|MIN(?:UTE)?S)/gu, '$1 '));
  const facts: Facts = { servings: null, prepMin: null, cookMin: null };
  const eaters = EATERS.exec(text);
  const labels = [...text.matchAll(LABEL)];
  const before = text.slice(0, Math.min(labels[0]?.index ?? Infinity, eaters?.index ?? Infinity));
  if ((!eaters && labels.length === 0) || before.split(' ').length > MOST_OTHER_WORDS + 1) return null;

  // "10 min prep, 20 min cook" puts each value ahead of its label.
  const valuesLead = readMinutes(before) !== null;
  let isStated = eaters !== null && (labels.length > 0 || text.split(' ').length <= 8);
  labels.forEach((label, i) => {
    if (/per $/.test(text.slice(0, label.index))) return;
    const kind = KINDS[label.slice(1).findIndex(Boolean)];
    const after = text.slice(label.index + label[0].length, labels[i + 1]?.index);
    const value = valuesLead
      ? text.slice(labels[i - 1]?.index ?? 0, label.index)
      : after.replace(BEFORE_VALUE, '');
    const isLabelled = /^ ?:/.test(after);
    const isBrief = (value.match(/\p{L}+/gu) ?? []).length <= MOST_OTHER_WORDS + 1;
    const opensLine = i > 0 || valuesLead || !/\p{L}/u.test(before);
    if (!isLabelled && !(isBrief && opensLine)) return;
    const hasValue = valuesLead || numberAt(value, 0) !== null;
    const amount = !hasValue ? null : kind === 'servings' ? countAt(value) : readMinutes(value);
    if (kind && kind !== 'otherTime') facts[kind] ??= amount;
    isStated ||= amount !== null || (kind === 'servings' && hasValue && label[0] !== 'serve');
  });
  if (eaters) facts.servings ??= Number(eaters[1]) || null;
  return isStated ? facts : null;
}
