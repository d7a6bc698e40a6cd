import { decode } from 'html-entities';

const TROUBLE = /\\[^]|["\n\r\t\v\f\0]|,(?=\s*[,}\]])|}(?=\s*{)|\/\/(?=\s)/g;
const VALID_ESCAPE = /\\["\\/bfnrtu]/;
const AFTER_STRING = /\s*(?:[:}\]]|,\s*(?:["{[}\],]|\/\/\s))/y;

/** Mends what templates do to JSON: raw line breaks and quotes in strings, stray escapes, commas and comments. */
function mend(json: string): string {
  let isInString = false;
  let commentEnd = 0;
  let mended = '';
  let copied = 0;
  for (const { 0: token, index } of json.matchAll(TROUBLE)) {
    if (index < commentEnd) continue;
    mended += json.slice(copied, index);
    copied = index + token.length;
    if (token === '"') {
      AFTER_STRING.lastIndex = copied;
      const isInnerQuote: boolean = isInString && !AFTER_STRING.test(json);
      isInString = isInnerQuote || !isInString;
      mended += isInnerQuote ? '\\"' : token;
    } else if (isInString) {
      mended += VALID_ESCAPE.test(token) ? token : JSON.stringify(token.replace('\\', '')).slice(1, -1);
    } else if (token === '//') {
      commentEnd = copied = json.indexOf('\n', index) + 1 || json.length;
    } else if (token === '}') mended += '},';
  }
  return mended + json.slice(copied);
}

/** The value of a JSON-LD script, or null where even mending does not help. */
export function parseUntidyJson(script: string): unknown {
  try {
    return JSON.parse(script);
  } catch {
    const text = script.includes('"') ? script : decode(script);
    // From brace to brace, which leaves out CDATA marks, comment marks and a closing semicolon.
    const objects = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
    try {
      return JSON.parse(`[${mend(objects)}]`);
    } catch {
      return null;
    }
  }
}
