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
  makes:
    'yields?|makes|ergibt|rendimento|rende|(?:ingredient(?:s|es|i|en)|zutaten) (?:for|pour|fur|para|per|voor)',
  servings: `serves|servings|feeds|portions|parts|(?:nombre de )?personnes|portionen|personen|raciones|porciones|comensales|porzioni|dosi(?: per)?|porcoes|serve|porties|portioner|porsjoner`,
};
type Kind = keyof typeof LABELS;
const KINDS = Object.keys(LABELS) as Kind[];
const LABEL = new RegExp(
  `(?<!\\p{L}|per |pro )${TIME_OF}(?:${KINDS.map(kind => `(${LABELS[kind]})`).join('|')})(?!\\p{L})`,
  'gu',
);
const EATERS =
  /(?<![\d.,/]|serving: )(\d{1,3})(?: ?(?:-|–|to|a|bis) ?\d{1,3})? ?(?:servings?|serving\(s\)|people|persons?|portions?|pers|personnes?|parts(?! \p{L})|personen|portion(?:en|er)|personas|raciones|porciones|comensales|persone|porzioni|pessoas|porcoes|doses|porties|porsjoner|personer|porcii|porc[ej]\p{L}*|osob\p{L}*|szemelyre|adag)(?!\p{L})/u;
const BEFORE_VALUE = /^[^\p{L}\p{N}]*(?:(?:about|approx|around|ca|env|environ|etwa|up to|ate|for)\b[. ]*)?/u;
/** Every fact holds a number; only servings are ever spelled out. */
const MAY_STATE_FACTS = /\p{N}|^(?:serves|makes|yield|feeds)|hour/iu;
const LONGEST_FACT_LINE = 120;
const LONGEST_CARD_LINE = 320;
/** A value with more words than this is a sentence. */
const MOST_OTHER_WORDS = 4;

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
  // "1x" is a card's scale button.
  if (/^x\b/.test(value.slice(number.end))) return null;
  // "Makes 2 cups" tells how much, not for how many.
  const kind = unitAt(value, number.end + Number(value[number.end] === ' '))?.kind;
  return kind && kind !== 'piece' ? null : number.value;
}

/** Whether the line is only a label, whose value a card puts on the next line. */
export function isFactLabel(text: string): boolean {
  return text.length < 30 && /^[\s:]*$/.test(foldForSearch(text).replace(LABEL, '')) && /\p{L}/u.test(text);
}

function readValue(kind: Kind, value: string): number | null {
  if (!numberAt(value, 0)) return null;
  return kind === 'servings' || kind === 'makes' ? countAt(value) : readMinutes(value);
}

const wordCount = (text: string): number => text.match(/\p{L}+/gu)?.length ?? 0;

/** Each label of a line with the text of its value. Without a colon, "cook 5 minutes" must be brief to be a fact. */
function labelledValues(text: string): [Kind, string][] {
  const labels = [...text.matchAll(LABEL)];
  const before = text.slice(0, labels[0]?.index ?? 0);
  // "10 min prep, 20 min cook" puts each value ahead of its label.
  const valuesLead = /^\d/.test(before) && wordCount(before) <= 2 && readMinutes(before) !== null;
  let valueStart = 0;
  return labels.flatMap((label, i): [Kind, string][] => {
    const [kind, end] = [KINDS[label.slice(1).findIndex(Boolean)], label.index + label[0].length];
    const after = text.slice(end, labels[i + 1]?.index);
    const value = (valuesLead ? text.slice(valueStart, label.index) : after).replace(BEFORE_VALUE, '');
    valueStart = end;
    const isBrief = wordCount(value) <= MOST_OTHER_WORDS && (valuesLead || wordCount(before) === 0);
    return kind && (isBrief || /^ ?:/.test(after)) ? [[kind, value]] : [];
  });
}

/** What a line such as "Serves 4 | Prep: 10 min" states. Null when it is no such line; a total time states nothing. */
export function readFacts(line: string): Facts | null {
  const longest = line.includes(':') && !line.endsWith('.') ? LONGEST_CARD_LINE : LONGEST_FACT_LINE;
  if (line.length > longest || !MAY_STATE_FACTS.test(line)) return null;
  // Cards run their fields together: "5 minutesCook Time".
  const text = foldForSearch(line.replace(/(\p{Ll}(?=\p{Lu})|MIN(?:UTE)?S)/gu, '$1 '));
  const values = new Map<Kind, number | null>();
  for (const [kind, written] of labelledValues(text)) {
    const value = readValue(kind, written);
    if (value !== null || (kind === 'makes' && numberAt(written, 0)))
      values.set(kind, values.get(kind) ?? value);
  }
  const eaters =
    values.size > 0 || wordCount(text) <= MOST_OTHER_WORDS + 2 ? EATERS.exec(text)?.[1] : undefined;
  if (values.size === 0 && !eaters) return null;
  return {
    servings: values.get('servings') ?? (Number(eaters) || null) ?? values.get('makes') ?? null,
    prepMin: values.get('prepMin') ?? null,
    cookMin: values.get('cookMin') ?? null,
  };
}
